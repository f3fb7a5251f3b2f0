import { readFileSync } from 'node:fs';
import * as z from 'zod';

function parseJsonFile(filePath: string): unknown {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${String(error)}`, { cause: error });
  }
}

/** Reads and validates a JSON file. The error message names the file and each invalid field. */
export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parseJsonFile(filePath));
  if (!result.success) throw new Error(`Invalid ${filePath}:\n${z.prettifyError(result.error)}`);
  return result.data;
}
