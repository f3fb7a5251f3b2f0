import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { assertGpxSize } from '@vieira/core';

async function readGpxFile(fileArgument: string): Promise<Uint8Array> {
  // npm runs scripts in the package root and passes the caller's directory in INIT_CWD.
  const filePath = path.resolve(String(process.env.INIT_CWD ?? ''), fileArgument);
  assertGpxSize((await stat(filePath)).size);
  return readFile(filePath);
}

/**
 * Passes the bytes of the FILE argument to `computeResult` and prints the result as one JSON
 * object. On failure, prints the cause to stderr and sets exit code 1.
 */
export async function runGpxCommand(
  computeResult: (bytes: Uint8Array) => object | Promise<object>,
): Promise<void> {
  try {
    const [fileArgument, ...extraArguments] = process.argv.slice(2);
    if (fileArgument === undefined || extraArguments.length > 0) {
      throw new Error('Expected exactly one argument: FILE.gpx');
    }
    console.log(JSON.stringify(await computeResult(await readGpxFile(fileArgument))));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
