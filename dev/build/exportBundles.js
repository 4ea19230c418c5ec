// `npm run build`: exports the Android and iOS Hermes bundles to dist/ and checks their contents.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { findBundleViolations } from './bundleRules.js';
import { collectLicences } from './licences.js';

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const LICENCES_PATH = path.join(PROJECT_DIRECTORY, 'assets/licences.json');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputArguments = ['--output-dir', OUTPUT_DIRECTORY, '--source-maps', '--dump-assetmap'];
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...platformArguments, ...outputArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  );
}

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function describeBundle(platform) {
  const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];
  // An exported asset is named by its hash; assetmap.json has the source paths for both platforms.
  const assetHashes = new Set(assets.map((asset) => path.basename(asset.path)));
  return {
    byteCount: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size,
    sourcePaths: readOutputJson(`${bundle}.map`).sources,
    assetPaths: Object.values(readOutputJson('assetmap.json'))
      .filter(({ fileHashes }) => fileHashes.some((hash) => assetHashes.has(hash)))
      .flatMap(({ files }) => files),
  };
}

/** Rewrites the list that the About screen shows, and returns whether it was out of date. */
function updateLicences() {
  const sourcePaths = PLATFORMS.flatMap((platform) => describeBundle(platform).sourcePaths);
  const text = `${JSON.stringify(collectLicences(PROJECT_DIRECTORY, sourcePaths), null, 2)}\n`;
  if (text === readFileSync(LICENCES_PATH, 'utf8')) return false;
  writeFileSync(LICENCES_PATH, text);
  console.log('Updated assets/licences.json. Commit it.');
  return true;
}

exportBundles();
if (updateLicences()) exportBundles();
for (const platform of PLATFORMS) {
  const bundle = describeBundle(platform);
  const megabytes = (bundle.byteCount / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode from ${bundle.sourcePaths.length} sources`);
  for (const violation of findBundleViolations(bundle)) {
    console.error(`The ${platform} bundle ${violation}.`);
    process.exitCode = 1;
  }
}
