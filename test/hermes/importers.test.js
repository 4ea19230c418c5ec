// Reads one file of each importer on Hermes.
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { IS_HERMES_SUPPORTED, runOnHermes } from '../../dev/hermes/runOnHermes.js';
import { FIXTURE_DIRECTORY, FIXTURE_PASSPHRASE, readFixture } from '../core/importers/support.js';
import { readImportFiles } from './readImportFiles.js';

const describeOnHermes = IS_HERMES_SUPPORTED ? describe : describe.skip;
const fileNames = readdirSync(FIXTURE_DIRECTORY);
const files = fileNames.map((name) => [name, Buffer.from(readFixture(name)).toString('base64')]);

/** The VM has no file system, so the entry module embeds the files. */
function createEntrySource() {
  const modulePath = path.resolve('test/hermes/readImportFiles.js');
  return `import { readImportFiles } from ${JSON.stringify(modulePath)};
    readImportFiles(${JSON.stringify(files)}, ${JSON.stringify(FIXTURE_PASSPHRASE)})
      .then((results) => console.log(JSON.stringify(results)));`;
}

describeOnHermes('the importers on Hermes', () => {
  let entryDirectory;
  let hermesResults;
  let nodeResults;

  beforeAll(async () => {
    entryDirectory = mkdtempSync(path.join(tmpdir(), 'scanlatch-importers-'));
    const entryPath = path.join(entryDirectory, 'entry.js');
    writeFileSync(entryPath, createEntrySource());
    hermesResults = JSON.parse(await runOnHermes(entryPath));
    nodeResults = await readImportFiles(files, FIXTURE_PASSPHRASE);
  });

  afterAll(() => rmSync(entryDirectory, { recursive: true }));

  test.each(fileNames)('%s gives the same result as in Node', (fileName) => {
    expect(hermesResults[fileName]).toEqual(nodeResults[fileName]);
  });
});
