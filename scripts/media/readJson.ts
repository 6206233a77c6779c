import { readFileSync } from 'node:fs';
import type { Schema } from 'yup';

/** A file's checked contents. A refusal names the file and the place in it. */
export function readJson<Value>(file: string, schema: Schema<Value>): Value {
  try {
    return schema.validateSync(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    throw new Error(`Can't use ${file}: ${(error as Error).message}`);
  }
}
