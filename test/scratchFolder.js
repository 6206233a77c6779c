import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test an empty folder. `at` and `put` return a path in it. */
export function scratchFolder() {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'plumbline-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  const at = (file = '') => path.join(folder, file);
  function put(file, content) {
    mkdirSync(path.dirname(at(file)), { recursive: true });
    writeFileSync(at(file), content);
    return at(file);
  }
  return { at, put };
}
