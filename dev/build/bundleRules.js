// What a release bundle may contain.
import path from 'node:path';

const MAX_BUNDLE_BYTES = 5_000_000;
// Source maps give each path from the project root, with a leading slash.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|examples)\//;
const RELEASE_ENTRY_SOURCE = '/index.js';
const FONT_FILE_PATTERN = /\.(ttf|otf)$/;
const ALLOWED_FONT_FILES = [
  'Ionicons.ttf',
  // The app never draws this one, but expo-router imports it unconditionally on Android.
  'MaterialSymbols_400Regular.ttf',
];

/** Returns one message for each rule that the bundle breaks. */
export function findBundleViolations({ byteCount, sourcePaths, assetPaths }) {
  const developmentSources = sourcePaths.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  const unexpectedFonts = assetPaths
    .map((assetPath) => path.basename(assetPath))
    .filter((name) => FONT_FILE_PATTERN.test(name) && !ALLOWED_FONT_FILES.includes(name));

  const violations = [
    ...developmentSources.map((source) => `contains the development file ${source}`),
    ...unexpectedFonts.map((name) => `ships the font ${name}`),
  ];
  if (byteCount >= MAX_BUNDLE_BYTES) {
    violations.push(`has ${byteCount} bytes and must stay below ${MAX_BUNDLE_BYTES}`);
  }
  // If the source map's path format changed, DEVELOPMENT_SOURCE_PATTERN would never match.
  if (!sourcePaths.includes(RELEASE_ENTRY_SOURCE)) {
    violations.push(`has a source map that does not list ${RELEASE_ENTRY_SOURCE}`);
  }
  return violations;
}
