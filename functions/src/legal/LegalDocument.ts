import type { LocalizedText } from '@vieira/core';

export interface LegalSection {
  heading: LocalizedText;
  /** Renders the paragraphs as a list. */
  listTag?: 'ul' | 'ol';
  paragraphs: LocalizedText[];
}

export interface LegalDocument {
  title: LocalizedText;
  summary: LocalizedText;
  /** `YYYY-MM-DD` */
  updatedOn: string;
  sections: LegalSection[];
}
