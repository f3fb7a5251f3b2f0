/**
 * Durable private files. Paths are relative, because iOS moves the app's directory on an update.
 * Deleting something that does not exist succeeds.
 */
export interface FileStore {
  /** Writes the whole file or nothing. Rejects with a `storage` failure, as on a full disk. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Returns a URI that is valid in this process, or null if the file does not exist. */
  findUri: (path: string) => Promise<string | null>;
  listFileNames: (directory: string) => Promise<string[]>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directory: string) => Promise<void>;
}
