export interface PickedDocument {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** The system file picker. */
export interface DocumentPicker {
  /** Resolves to null when the user cancels. The file is not read until `readBytes`. */
  pickDocument: () => Promise<PickedDocument | null>;
}
