import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { difference, partition, uniq } from 'es-toolkit';
import { LANGUAGES } from '@/types/settings.types';
import packageJson from '../package.json';

const USAGE_KEYS = [
  'NFCReaderUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'mastmeter-prebuild-'));

// Prebuild generates the native projects from templates and needs neither platform's SDK.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'src/assets', 'src/i18n']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

/** Applies the manifest merger's rule: the union of all declarations, less those that the app removes. */
function listReleasePermissions(): string[] {
  const libraryManifests = [
    'modules/cell-info',
    ...Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}`),
  ]
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const manifests = [
    readGeneratedFile(MAIN_MANIFEST),
    readGeneratedFile('android/app/src/release/AndroidManifest.xml'),
    ...libraryManifests,
  ];
  const [removals, declarations] = partition(
    manifests.join('').match(/<uses-permission[^>]*>/g) ?? [],
    (tag) => tag.includes('tools:node="remove"'),
  );
  const getName = (tag: string) => tag.replace(/.*android:name="(?:android\.permission\.)?([^"]*)".*/s, '$1');
  return uniq(difference(declarations.map(getName), removals.map(getName))).sort();
}

describe('Android', () => {
  test('a release build has exactly these permissions, without INTERNET', () => {
    expect(listReleasePermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'MODIFY_AUDIO_SETTINGS',
      'NFC',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('backup is off', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test("device transfer excludes the app's files", () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>.*<exclude domain="file" path="\." \/>/s,
    );
  });

  test('the app declares no service', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).not.toContain('<service');
  });
});

describe('iOS', () => {
  test('has no background mode', () => {
    expect(readGeneratedFile('ios/MastMeter/Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('does not ask for location in the background', () => {
    expect(readGeneratedFile('ios/MastMeter/Info.plist')).not.toContain('NSLocationAlways');
  });

  test.each(LANGUAGES)('has the usage texts in %s', (language) => {
    const strings = readGeneratedFile(`ios/MastMeter/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/\w+UsageDescription/g)?.sort()).toEqual(USAGE_KEYS);
  });

  test('excludes Documents from iCloud backup at launch', () => {
    expect(readGeneratedFile('ios/MastMeter/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('has no NDEF entitlement, which the App Store rejects', () => {
    expect(readGeneratedFile('ios/MastMeter/MastMeter.entitlements').match(/NDEF|TAG/g)).toEqual(['TAG']);
  });
});
