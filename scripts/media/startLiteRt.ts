import { loadLiteRt } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const wasmFolder = path.join(
  path.dirname(require.resolve('@litertjs/core/package.json')),
  'wasm',
);

/** The glue is a classic script inside an ES module package, so Node can't import it. */
function importScripts(file: string) {
  // eslint-disable-next-line no-new-func
  const evaluate = new Function(
    'require',
    '__dirname',
    `${readFileSync(file, 'utf8')}; self.ModuleFactory = ModuleFactory;`,
  );
  evaluate(require, wasmFolder);
}

function printErr(line: string) {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}

async function load(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr } });
  // It always looks for WebGPU, and warns with a stack trace that Node has none.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(wasmFolder);
  } finally {
    console.warn = warn;
  }
}

let loading: Promise<void> | undefined;

/** Loads LiteRT.js once, giving it the few globals of a web worker that it expects. */
export const startLiteRt = (): Promise<void> => (loading ??= load());
