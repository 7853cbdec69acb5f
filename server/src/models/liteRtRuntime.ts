import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';

const require = createRequire(import.meta.url);

/** Evaluates LiteRT's Emscripten loader with the CommonJS variables that its Node branch reads. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateScript = compileFunction(source, ['require', '__dirname', '__filename'], {
    filename: scriptPath,
  });
  Object.assign(globalThis, { ModuleFactory: evaluateScript(require, dirname(scriptPath), scriptPath) });
}

/**
 * LiteRT.js targets browsers, and loads its WebAssembly module through the web worker globals `self`
 * and `importScripts`. They exist only while it loads, so that no other library detects a browser.
 */
export async function loadLiteRtRuntime(): Promise<void> {
  const wasmDirectory = join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm');
  const workerGlobals = { self: globalThis, importScripts };
  Object.assign(globalThis, workerGlobals);
  try {
    await loadLiteRt(wasmDirectory);
  } finally {
    Object.keys(workerGlobals).forEach((name) => Reflect.deleteProperty(globalThis, name));
  }
}
