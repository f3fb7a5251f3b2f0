import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DEFAULT_CONTENT_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '../shared/data');

/**
 * Returns the absolute path of the content pack, or null when there is none. A relative
 * `CONTENT_DIRECTORY` is resolved against the project directory.
 */
export function findContentDirectory(): string | null {
  const configuredPath: unknown = process.env.CONTENT_DIRECTORY;
  if (typeof configuredPath !== 'string' || configuredPath === '') {
    return existsSync(DEFAULT_CONTENT_DIRECTORY) ? DEFAULT_CONTENT_DIRECTORY : null;
  }

  const contentDirectory = path.resolve(PROJECT_DIRECTORY, configuredPath);
  if (!existsSync(contentDirectory)) {
    throw new Error(`CONTENT_DIRECTORY does not exist: ${contentDirectory}`);
  }
  return contentDirectory;
}
