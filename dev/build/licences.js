// Collects the licence of each package that the release bundles or native modules come from.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

// Unwrapped paragraphs reflow on a phone, and Hermes stores those that licences share only once.
function splitParagraphs(text) {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

function readLicence(directory) {
  const { name, license, author } = readManifest(directory);
  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_PATTERN.test(entry));
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : [license, author?.name ?? author].filter(Boolean).join('\n\n');
  return { name, licence: license, paragraphs: splitParagraphs(text) };
}

/** `sourcePaths` are the `sources` of the bundles' source maps. */
export function collectLicences(projectDirectory, sourcePaths) {
  const directories = new Set([
    ...sourcePaths
      .map((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1])
      .filter(Boolean)
      .sort(),
    ...Object.keys(readManifest(projectDirectory).dependencies).map(
      (name) => `node_modules/${name}`,
    ),
  ]);
  const licences = [...directories].map((directory) =>
    readLicence(path.join(projectDirectory, directory)),
  );
  const licencesByName = new Map(licences.map((licence) => [licence.name, licence]));
  return [...licencesByName.keys()].sort().map((name) => licencesByName.get(name));
}
