// The inspect command, run as a process.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FIXTURE_DIRECTORY, FIXTURE_PASSPHRASE } from '../core/importers/support.js';

const BACKUP_PATH = path.resolve(FIXTURE_DIRECTORY, 'scanlatch.json');
const RFC_6238_URI = 'otpauth://totp/Demo?secret=GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ&digits=8';
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'scanlatch-inspect-'));

function runInspect(...args) {
  return spawnSync(process.execPath, ['dev/inspect/index.js', ...args], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

const getReport = (...args) => JSON.parse(runInspect(...args).stdout);

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('an OTP code prints its account and its code at the given time', () => {
  expect(getReport('--code', RFC_6238_URI, '--at', '59')).toMatchObject({
    kind: 'otp',
    account: { title: 'Demo' },
    otpCode: '94287082',
  });
});

test.each([
  ['WWW.a.example', true],
  ['b.example', false],
])('a sign-in code with the saved host %s prints matches: %s', (savedHost, matches) => {
  const code = 'qrauth:signin?url=https://a.example/auth&sid=s1';
  expect(getReport('--code', code, '--saved-host', savedHost)).toMatchObject({ matches });
});

test('an unknown code prints its reason', () => {
  expect(getReport('--code', 'hello').reason).toContain('isn’t a sign-in');
});

test('a backup prints its accounts without ids and dates', () => {
  const [account] = getReport(BACKUP_PATH, '--passphrase', FIXTURE_PASSPHRASE).accounts;
  expect(Object.keys(account).join()).toBe('title,host,loginUrl,login,password,notes,otp,status');
});

test('a large report arrives whole through a pipe', () => {
  const filePath = path.join(temporaryDirectory, 'large.csv');
  writeFileSync(filePath, `name,password\n${'Bank,s3cret\n'.repeat(5000)}`);
  expect(getReport(filePath).accounts).toHaveLength(5000);
});

test.each([
  [
    'a wrong passphrase',
    1,
    [BACKUP_PATH, '--passphrase', '-x'],
    'Wrong passphrase or damaged file',
  ],
  ['a missing passphrase', 1, [BACKUP_PATH], '--passphrase'],
  ['a missing file', 1, ['missing.csv'], 'no such file'],
  ['no arguments', 2, [], 'Usage:'],
  ['an unknown option', 2, ['--colour'], 'Unknown option --colour'],
  ['an invalid time', 2, ['--code', RFC_6238_URI, '--at', 'noon'], '--at needs'],
])('%s exits with %d and a message without a stack trace', (_, status, args, message) => {
  const result = runInspect(...args);
  expect(result).toMatchObject({ status, stdout: '', stderr: expect.stringContaining(message) });
  expect(result.stderr).not.toMatch(/^\s+at /m);
});
