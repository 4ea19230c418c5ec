// Generates the native projects in a temporary directory, without building them, and checks them.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import packageLock from '../../package-lock.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 180_000;
const LINK_SCHEMES = ['scanlatch', 'qrauth', 'otpauth', 'otpauth-migration'];
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const { Manifest, Scheme } = AndroidConfig;

let outputDirectory;
const getOutputPath = (relativePath) => path.join(outputDirectory, relativePath);
const readOutput = (relativePath) => readFileSync(getOutputPath(relativePath), 'utf8');

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'scanlatch-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), getOutputPath(input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    getOutputPath('node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  let appManifest;
  let application;

  beforeAll(async () => {
    const manifestPath = getOutputPath('android/app/src/main/AndroidManifest.xml');
    appManifest = await Manifest.readAndroidManifestAsync(manifestPath);
    application = Manifest.getMainApplicationOrThrow(appManifest);
  });

  function readLibraryManifests() {
    const manifestPaths = Object.keys(packageLock.packages)
      .map((location) =>
        path.join(PROJECT_DIRECTORY, location, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((manifestPath) => existsSync(manifestPath));
    return Promise.all(
      manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
    );
  }

  // Gradle takes the union of all manifests' permissions, less those marked tools:node="remove".
  function mergePermissions(manifests) {
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const getName = (entry) => entry.$['android:name'].replace('android.permission.', '');
    const removedNames = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(getName);
    return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort();
  }

  test('the app and its npm libraries request only the permissions in use', async () => {
    expect(mergePermissions([appManifest, ...(await readLibraryManifests())])).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('system backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', async (section) => {
    const resourceName = application.$['android:dataExtractionRules'].replace('@', '');
    const rulesPath = getOutputPath(`android/app/src/main/res/${resourceName}.xml`);
    const [rules] = (await XML.readXMLAsync({ path: rulesPath }))['data-extraction-rules'][section];

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules).toEqual({ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) });
  });

  test("async-storage's database limit is 128 MB", () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=128$/m);
  });

  test('cleartext HTTP is possible', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test("ML Kit's log upload backend is removed", () => {
    expect(application.service).toContainEqual({
      $: {
        'android:name':
          'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
        'tools:node': 'remove',
      },
    });
  });

  test('over-the-air updates are off', () => {
    expect(
      Manifest.getMainApplicationMetaDataValue(appManifest, 'expo.modules.updates.ENABLED'),
    ).toBe('false');
  });

  test('the link schemes are registered', () => {
    expect(Scheme.getSchemesFromManifest(appManifest)).toEqual(LINK_SCHEMES);
  });
});

describe('iOS', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = plist.parse(readOutput('ios/Scanlatch/Info.plist'));
  });

  test('only the features in use have a usage description', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test.each(USAGE_DESCRIPTION_KEYS)("%s is the app's own text", (key) => {
    expect(infoPlist[key]).toMatch(/^Scanlatch /);
  });

  test.each(['es', 'ja', 'ko', 'zh-Hans'])('the usage descriptions exist in %s', (language) => {
    const strings = readOutput(`ios/Scanlatch/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/^\w+/gm)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('cleartext HTTP is possible, with no narrower key to override it', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('async-storage is excluded from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('the documents directory is not exposed to file sharing', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
  });

  test('the app has no entitlements, such as iCloud or push notifications', () => {
    expect(plist.parse(readOutput('ios/Scanlatch/Scanlatch.entitlements'))).toEqual({});
  });

  test('over-the-air updates are off', () => {
    expect(plist.parse(readOutput('ios/Scanlatch/Supporting/Expo.plist')).EXUpdatesEnabled).toBe(
      false,
    );
  });

  test('the link schemes are registered', () => {
    const [{ CFBundleURLSchemes: schemes }] = infoPlist.CFBundleURLTypes;
    expect(schemes).toEqual(expect.arrayContaining(LINK_SCHEMES));
  });
});
