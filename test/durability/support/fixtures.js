// The vault and the backup that format version 1 wrote. They are never regenerated.
import { readFileSync } from 'node:fs';

export const FIXTURE_PIN = '2468';
export const FIXTURE_PASSPHRASE = 'café version one';

export const getFixturePath = (name) => `test/fixtures/version-1/${name}`;
export const readFixture = (name) => readFileSync(getFixturePath(name), 'utf8');
