import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { DomUtils, parseDocument } from 'htmlparser2';
import { dependencies } from '../../package.json';
import { listLinkedLibraries, prebuildInTemporaryDirectory, type LinkedLibrary } from './prebuild';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const IOS_DIRECTORY = 'ios/KnowledgeBaseBuilder';
// Declared by androidx.biometric, which expo-secure-store takes from Maven, so no manifest here lists them.
const MAVEN_PERMISSIONS = ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'];

// Native code that other dependencies bring in. Before adding a name, check that it sends nothing.
const TRANSITIVE_LIBRARIES = {
  both: [
    '@expo/dom-webview',
    '@expo/log-box',
    '@expo/ui',
    '@react-native-masked-view/masked-view',
    'expo-dev-launcher',
    'expo-dev-menu',
    'expo-dev-menu-interface',
    'expo-json-utils',
    'expo-manifests',
    'expo-modules-core',
    'expo-updates-interface',
  ],
  android: ['content-uri'],
  ios: ['expo-glass-effect', 'expo-modules-jsi', 'expo-symbols'],
};

let projectDirectory: string;
let linkedLibraries: Record<'android' | 'ios', LinkedLibrary[]>;

const readText = (filePath: string) => readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
const readPlist = (fileName: string) => plist.parse(readText(`${IOS_DIRECTORY}/${fileName}`));

function findElements(filePath: string, tagName: RegExp) {
  return DomUtils.findAll(
    ({ name }) => tagName.test(name),
    parseDocument(readText(filePath), { xmlMode: true }).children,
  );
}

function findAttributes(filePath: string, tagName: RegExp): Record<string, string>[] {
  return findElements(filePath, tagName).map((element) => element.attribs);
}

function readMetaData(filePath: string): Record<string, string> {
  const entries = findAttributes(filePath, /^meta-data$/);
  return Object.fromEntries(entries.map((entry) => [entry['android:name'], entry['android:value']]));
}

function listPermissions(manifestPaths: string[], isRemoval: boolean): string[] {
  return manifestPaths
    .flatMap((manifestPath) => findAttributes(manifestPath, /^uses-permission/))
    .filter((permission) => (permission['tools:node'] === 'remove') === isRemoval)
    .map((permission) => permission['android:name']);
}

function listLibraryManifests(): string[] {
  const directories = linkedLibraries.android.flatMap((library) => library.androidDirectories);
  return [...directories, path.resolve('node_modules/react-native/ReactAndroid')]
    .flatMap((directory) => ['main', 'release'].map((sourceSet) => path.join(directory, 'src', sourceSet)))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => /AndroidManifest\w*\.xml$/.test(filePath));
}

function hasNativeCode(packageName: string, platform: 'android' | 'ios'): boolean {
  const entryPattern = platform === 'ios' ? /^(ios|apple)$|\.podspec$/ : /^android$/;
  return readdirSync(path.join('node_modules', packageName)).some((name) => entryPattern.test(name));
}

beforeAll(() => {
  projectDirectory = prebuildInTemporaryDirectory();
  linkedLibraries = {
    android: listLinkedLibraries(projectDirectory, 'android'),
    ios: listLinkedLibraries(projectDirectory, 'ios'),
  };
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it("finds the permissions in the libraries' manifests", () => {
    expect(listPermissions(listLibraryManifests(), false)).toContain('android.permission.VIBRATE');
  });

  it('leaves no permission in a release build', () => {
    const requested = listPermissions([MAIN_MANIFEST, RELEASE_MANIFEST, ...listLibraryManifests()], false);
    const removed = listPermissions([MAIN_MANIFEST, RELEASE_MANIFEST], true);

    expect([...requested, ...MAVEN_PERMISSIONS].filter((name) => !removed.includes(name))).toEqual([]);
  });

  it('keeps INTERNET in a debug build, for Metro', () => {
    expect(listPermissions([MAIN_MANIFEST], false)).toEqual(['android.permission.INTERNET']);
  });

  it('keeps the layout left to right in every locale', () => {
    expect(findAttributes(MAIN_MANIFEST, /^application$/)).toMatchObject([
      { 'android:supportsRtl': 'false' },
    ]);
  });

  it('turns backup off', () => {
    expect(findAttributes(MAIN_MANIFEST, /^application$/)).toMatchObject([
      { 'android:allowBackup': 'false', 'android:dataExtractionRules': '@xml/data_extraction_rules' },
    ]);
  });

  it.each([/^cloud-backup$/, /^device-transfer$/])('excludes every domain under %s', (tagName) => {
    const [rules] = findElements('android/app/src/main/res/xml/data_extraction_rules.xml', tagName);

    expect(
      DomUtils.getElementsByTagName('exclude', rules).map(({ attribs }) => attribs.domain + attribs.path),
    ).toEqual(['root.', 'file.', 'database.', 'sharedpref.', 'external.']);
  });

  it("turns the WebView's metrics and Safe Browsing off", () => {
    expect(readMetaData(RELEASE_MANIFEST)).toEqual({
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
    });
  });

  it('turns over-the-air updates off', () => {
    expect(readMetaData(MAIN_MANIFEST)['expo.modules.updates.ENABLED']).toBe('false');
  });

  it('offers "Open in" for PDF and EPUB', () => {
    expect(findAttributes(MAIN_MANIFEST, /^data$/).filter((data) => 'android:mimeType' in data)).toEqual([
      { 'android:scheme': 'content', 'android:mimeType': 'application/pdf' },
      { 'android:scheme': 'content', 'android:mimeType': 'application/epub+zip' },
    ]);
  });
});

describe('iOS', () => {
  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("asks for no permission but the dev client's, which a release build strips", () => {
    const usageKeys = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
    expect(readText(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`)).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it('has no entitlement, such as iCloud or push', () => {
    expect(Object.keys(readPlist('KnowledgeBaseBuilder.entitlements'))).toEqual([]);
  });

  it('excludes the data from backups before React Native starts', () => {
    expect(readText(`${IOS_DIRECTORY}/AppDelegate.swift`)).toMatch(
      /isExcludedFromBackup = true[^]*"SQLite"[^]*"data"[^]*setResourceValues[^]*startReactNative/,
    );
  });

  it('does not share its Documents directory with Files or Finder', () => {
    const info = readPlist('Info.plist');

    expect([info.UIFileSharingEnabled, info.LSSupportsOpeningDocumentsInPlace]).toEqual([undefined, false]);
  });

  it('turns over-the-air updates off', () => {
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  it('offers "Open in" for PDF and EPUB', () => {
    expect(readPlist('Info.plist').CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: ['com.adobe.pdf', 'org.idpf.epub-container'] },
    ]);
  });
});

describe.each(['android', 'ios'] as const)('autolinking for %s', (platform) => {
  it('links every dependency that has native code, and nothing unreviewed', () => {
    const expectedNames = [
      // The app's template links react-native itself.
      ...Object.keys(dependencies).filter((name) => name !== 'react-native' && hasNativeCode(name, platform)),
      ...TRANSITIVE_LIBRARIES.both,
      ...TRANSITIVE_LIBRARIES[platform],
    ];

    expect(new Set(linkedLibraries[platform].map((library) => library.name))).toEqual(new Set(expectedNames));
  });
});

describe('ONNX Runtime', () => {
  it.each([
    ['android/build.gradle', 'onnxruntime-android:1.24.3@aar'],
    ['onnxruntime-react-native.podspec', '"onnxruntime-c", "~> 1.24.0"'],
  ])('is pinned in %s to a release without telemetry', (fileName, expectedText) => {
    expect(readText(`node_modules/onnxruntime-react-native/${fileName}`)).toContain(expectedText);
  });
});
