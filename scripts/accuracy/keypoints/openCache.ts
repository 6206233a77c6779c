import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

function digest(parts: (Buffer | string)[]): string {
  const hash = createHash('sha256');
  parts.forEach((part) => hash.update(`${part.length}:`).update(part));
  return hash.digest('hex').slice(0, 24);
}

/** What has been kept for one sample, shown to the tracker in one way. */
export interface Shelf<Value> {
  values(): Value[];
  add(value: Value): void;
}

/** Keyed on the bytes of the sample and of the `producers`, never on a name or a date. */
export function openCache(root: string, producers: string[]) {
  const contents = producers.map((file) => readFileSync(file));
  const edition = path.join(root, digest([process.version, ...contents]));

  return <Value>(sample: string, manner: unknown = null): Shelf<Value> => {
    const key = digest([readFileSync(sample), JSON.stringify(manner)]);
    const folder = path.join(edition, key);
    mkdirSync(folder, { recursive: true });
    return {
      values: () =>
        readdirSync(folder).map((name) =>
          deserialize(readFileSync(path.join(folder, name))),
        ),
      add(value) {
        // Moved into place whole, so that a run that is killed leaves nothing half written.
        const draft = path.join(edition, `${process.pid}.draft`);
        const bytes = serialize(value);
        writeFileSync(draft, bytes);
        renameSync(draft, path.join(folder, digest([bytes])));
      },
    };
  };
}
