import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const APP_PLIST = 'ios/Sixfold/Info.plist';
const EXTENSION_PLIST = 'ios/expo-sharing-extension/Info.plist';
const PRIVACY_MANIFEST = 'ios/Sixfold/PrivacyInfo.xcprivacy';

let outputDirectory: string;

function runExpo(workingDirectory: string, args: string[], executable = 'cli') {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...args],
    {
      cwd: workingDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    }
  );
}

function readOutput(relativePath: string) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

/** Returns the file with no whitespace between tags, so that a key adjoins its value. */
function readPlist(relativePath: string) {
  return readOutput(relativePath).replace(/>\s+</g, '><');
}

async function readManifest(manifestPath: string) {
  const absolutePath = path.resolve(outputDirectory, manifestPath);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(absolutePath)).manifest;
}

/** Returns the directory of every package that is linked into the native app. */
function getLinkedPackageDirectories(platform: 'android' | 'ios') {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runExpo(PROJECT_DIRECTORY, [command, '-p', platform, '--json'], 'autolinking')
    );
  const expoModules = Object.values<{ path: string }>(runAutolinking('search'));
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  return [
    ...expoModules.map((expoModule) => expoModule.path),
    ...Object.values<{ root: string }>(dependencies).map(({ root }) => root),
    reactNativePath as string,
  ];
}

function findLinkedFiles(platform: 'android' | 'ios', pathPattern: RegExp) {
  return getLinkedPackageDirectories(platform).flatMap((directory) =>
    fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map((relativePath) => path.join(directory, relativePath))
      .filter((filePath) => pathPattern.test(filePath.replaceAll(path.sep, '/')))
  );
}

/** Applies Gradle's merge rule to `manifestPaths`, which are in ascending priority. */
async function mergePermissions(manifestPaths: string[]) {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const manifest = await readManifest(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions].sort();
}

function getPrivacyReasons(manifest: string) {
  return manifest.match(/NSPrivacyAccessedAPICategory\w+|\b[0-9A-F]{4}\.\d\b/g) ?? [];
}

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sixfold-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  );
  runExpo(outputDirectory, ['prebuild', '--no-install']);
});

afterAll(() => {
  fs.rmSync(outputDirectory, { recursive: true });
});

test.each(['package.json', 'app.json'])('prebuild leaves %s unchanged', (fileName) => {
  const original = fs.readFileSync(path.join(PROJECT_DIRECTORY, fileName), 'utf8');

  expect(readOutput(fileName)).toBe(original);
});

test.each(['android', 'ios'] as const)('%s does not link expo-updates', (platform) => {
  const packageNames = getLinkedPackageDirectories(platform).map((directory) =>
    path.basename(directory)
  );

  expect(packageNames).toContain('expo-sqlite');
  expect(packageNames).not.toContain('expo-updates');
});

describe('Android', () => {
  test("a release has no permission once the libraries' manifests are merged", async () => {
    const libraryManifests = findLinkedFiles(
      'android',
      /\/src\/(main|release)\/AndroidManifest\.xml$/
    );

    expect(await mergePermissions(libraryManifests)).not.toEqual([]);
    expect(
      await mergePermissions([...libraryManifests, MAIN_MANIFEST, RELEASE_MANIFEST])
    ).toEqual([]);
  });

  test('a debug build retains INTERNET for Metro', async () => {
    const debugManifest = 'android/app/src/debug/AndroidManifest.xml';

    expect(await mergePermissions([MAIN_MANIFEST, debugManifest])).toContain(
      'android.permission.INTERNET'
    );
  });

  test('backup is disabled', async () => {
    const { application } = await readManifest(MAIN_MANIFEST);

    expect(application?.[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all data', async (mode) => {
    const rules = await XML.parseXMLAsync(
      readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')
    );
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map(
      (domain) => ({ $: { domain, path: '.' } })
    );

    expect(rules).toHaveProperty(['data-extraction-rules', mode], [{ exclude }]);
  });

  test('the app is a share target for plain text', () => {
    expect(readOutput(MAIN_MANIFEST)).toMatch(
      /action\.SEND"\/>\s*<data android:mimeType="text\/plain"/
    );
  });

  test.each(['activityBackground', 'splashscreen_background'])('%s is black', (name) => {
    expect(readOutput('android/app/src/main/res/values/colors.xml')).toContain(
      `<color name="${name}">#000000</color>`
    );
  });
});

describe('iOS', () => {
  test('the database directory is excluded from backup before React Native starts', () => {
    expect(readOutput('ios/Sixfold/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s
    );
  });

  test.each([APP_PLIST, EXTENSION_PLIST])('%s has no usage description', (plistPath) => {
    expect(readPlist(plistPath)).not.toContain('UsageDescription');
  });

  test('the privacy manifest declares no collection and no tracking', () => {
    const manifest = readPlist(PRIVACY_MANIFEST);

    expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(manifest).toContain('<key>NSPrivacyTrackingDomains</key><array/>');
  });

  test("the privacy manifest covers the linked libraries' required-reason APIs", () => {
    const libraryReasons = findLinkedFiles('ios', /\.xcprivacy$/).flatMap((filePath) =>
      getPrivacyReasons(fs.readFileSync(filePath, 'utf8'))
    );

    expect(libraryReasons).not.toEqual([]);
    expect(getPrivacyReasons(readPlist(PRIVACY_MANIFEST))).toEqual(
      expect.arrayContaining(libraryReasons)
    );
  });

  test('the app and the share extension both bundle the privacy manifest', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
    const phases = Object.values(project.hash.project.objects.PBXResourcesBuildPhase);

    expect(
      phases.filter((phase) => JSON.stringify(phase).includes('PrivacyInfo.xcprivacy'))
    ).toHaveLength(2);
  });

  test("the share extension accepts text under the app's name", () => {
    const plist = readPlist(EXTENSION_PLIST);

    expect(plist).toContain('<key>NSExtensionActivationSupportsText</key><true/>');
    expect(plist).toContain('<key>CFBundleDisplayName</key><string>Sixfold</string>');
  });

  test('a release writes its debug information to a source map', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);

    expect(project.getBuildProperty('SOURCEMAP_FILE', 'Release', 'Sixfold')).toBe(
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"'
    );
  });

  test('the app adopts the scene life cycle', () => {
    expect(readPlist(APP_PLIST)).toContain('<key>UIApplicationSceneManifest</key>');
  });
});

test('a recreated Android activity discards its share intent before expo-sharing reads it', () => {
  expect(readOutput('android/app/src/main/java/com/sixfold/app/MainActivity.kt')).toMatch(
    /Intent\.ACTION_MAIN\)[^]*super\.onCreate\(/
  );
});
