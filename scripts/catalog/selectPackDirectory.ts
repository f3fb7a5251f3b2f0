import { parseArgs } from 'node:util';

/** Applies the command-line flags. Returns null when the built-in catalog is to be used. */
export function selectPackDirectory(
  args: string[],
  findPackDirectory: () => string | null,
): string | null {
  const { values: flags } = parseArgs({
    args,
    options: { 'built-in': { type: 'boolean' }, 'require-pack': { type: 'boolean' } },
  });
  if (flags['built-in'] && flags['require-pack']) {
    throw new Error('--built-in and --require-pack are mutually exclusive');
  }
  if (flags['built-in']) return null;

  const packDirectory = findPackDirectory();
  if (flags['require-pack'] && packDirectory === null) {
    throw new Error('--require-pack: no content pack was found. Set CONTENT_DIRECTORY.');
  }
  return packDirectory;
}
