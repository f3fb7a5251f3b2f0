export const LEGAL_PAGES = ['privacy', 'terms', 'delete-account'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];
