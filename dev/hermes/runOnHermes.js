// Runs an ES module on the Hermes VM of hermes-engine-cli. Call it from the project root.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const SHIMS_PATH = path.resolve('dev/hermes/shims.js');
const EXECUTABLES_BY_PLATFORM = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const platform = `${process.platform}-${process.arch}`;

/** hermes-engine-cli has no build for Linux on Arm, for example. */
export const IS_HERMES_SUPPORTED = platform in EXECUTABLES_BY_PLATFORM;

async function createScript(entryPath, input) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    inject: [SHIMS_PATH],
    bundle: true,
    format: 'iife',
    // The sources are ES modules, which are strict.
    banner: { js: `"use strict"; globalThis.hermesInput = ${JSON.stringify(input)};` },
    write: false,
    logLevel: 'silent',
  });
  const { code } = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    babelrc: false,
    compact: false,
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }],
    ],
  });
  return code;
}

/**
 * Resolves with everything that the module at `entryPath` wrote through `console`. Rejects on an
 * uncaught exception or unhandled rejection. The VM runs timers in creation order with no delay.
 * The module reads the JSON value `input` as `globalThis.hermesInput`.
 */
export async function runOnHermes(entryPath, input = null) {
  if (!IS_HERMES_SUPPORTED) throw new Error(`hermes-engine-cli has no build for ${platform}`);
  const executablePath = path.resolve(
    'node_modules/hermes-engine-cli',
    EXECUTABLES_BY_PLATFORM[platform],
  );
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'scanlatch-hermes-'));
  try {
    const scriptPath = path.join(outputDirectory, 'bundle.js');
    await writeFile(scriptPath, await createScript(entryPath, input));
    const { stdout } = await promisify(execFile)(executablePath, ['-O', '-w', scriptPath], {
      maxBuffer: Infinity,
    });
    return stdout;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
