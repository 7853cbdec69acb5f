import { existsSync, readdirSync, readFileSync } from 'node:fs';
import packageJson from '../../package.json';

// No Gradle or Xcode build runs in CI, so these tests read the projects' files.

const ANDROID_MAIN = 'android/app/src/main';

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

describe('android', () => {
  const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
  const buildScript = readText('android/app/build.gradle');
  const resourcePaths = readdirSync(`${ANDROID_MAIN}/res`, { recursive: true, encoding: 'utf8' });

  it('requests only the network and notification permissions', () => {
    expect(listMatches(manifest, /permission\.(\w+)" \/>/g)).toEqual(['INTERNET', 'POST_NOTIFICATIONS']);
  });

  it('removes every permission that the source manifest of a library merges', () => {
    const libraryPermissions = Object.keys(packageJson.dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => listMatches(readText(path), /<uses-permission[^>]*permission\.(\w+)"/g));

    const removedPermissions = listMatches(manifest, /permission\.(\w+)" tools:node="remove"/g);

    expect(removedPermissions).toEqual(
      expect.arrayContaining([...libraryPermissions, 'SCHEDULE_EXACT_ALARM']),
    );
  });

  it('copies records to a new phone but not to the cloud', () => {
    const rules = readText(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    const [cloudRules, transferRules] = rules.split('</cloud-backup>');

    expect(manifest).toContain('android:allowBackup="false"');
    expect(cloudRules).not.toContain('<include');
    expect(listMatches(transferRules, /<include domain="(\w+)"/g)).toEqual([
      'database',
      'file',
      'sharedpref',
    ]);
  });

  it('leaves cleartext to the Gradle plugin, which allows it only in debug builds', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
    expect(buildScript).not.toContain('usesCleartextTraffic');
  });

  it('signs a release only with the key from the environment', () => {
    expect(listMatches(buildScript, /signingConfig (\S+)/g)).toEqual([
      'signingConfigs.debug',
      'signingConfigs.findByName("release")',
    ]);
    expect(buildScript).toContain('storePassword System.getenv(');
  });

  it('has the notification icon and every image that a resource names', () => {
    const xmlTexts = resourcePaths
      .filter((path) => path.endsWith('.xml') && !path.includes('rn_edit_text'))
      .map((path) => readText(`${ANDROID_MAIN}/res/${path}`));
    const references = listMatches([manifest, ...xmlTexts].join(), /@((?:drawable|mipmap|xml)\/\w+)/g);

    const resources = resourcePaths.map((path) => path.replace(/-[\w-]+(?=\/)|\.\w+$/g, ''));

    expect(resources).toEqual(expect.arrayContaining([...references, 'drawable/ic_notification']));
  });
});

describe('ios', () => {
  const infoPlist = readText('ios/Sowlight/Info.plist');
  const project = readText('ios/Sowlight.xcodeproj/project.pbxproj');

  it('explains the camera and photo library, and asks for nothing else', () => {
    expect(listMatches(infoPlist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>[^<]/g)).toEqual([
      'Camera',
      'PhotoLibrary',
    ]);
    expect(infoPlist).not.toContain('Location');
  });

  it('allows no cleartext traffic', () => {
    expect(listMatches(infoPlist, /<key>NSAllows\w+<\/key>\s*<(\w+)/g)).toEqual(['false', 'false']);
  });

  it('declares no tracking and no collected data', () => {
    const privacyManifest = readText('ios/Sowlight/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  });

  it('compiles every source file', () => {
    const sourceNames = readdirSync('ios/Sowlight').filter((name) => /\.(swift|mm)$/.test(name));

    expect(listMatches(project, /\/\* (\S+) in Sources \*\/,/g).sort()).toEqual(sourceNames.sort());
  });

  it('has the version of package.json', () => {
    expect(listMatches(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      packageJson.version,
      packageJson.version,
    ]);
  });

  it('has one deployment target in the Podfile and the project', () => {
    const podTargets = listMatches(readText('ios/Podfile'), /platform :ios, '(.+)'/g);

    expect([...new Set(listMatches(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g))]).toEqual(podTargets);
  });
});

it.each([
  ['ios/Sowlight/StoreBilling.swift', /public func (\w+)/g],
  ['ios/Sowlight/StoreBillingModule.mm', /^- \(void\)(\w+)/gm],
  [`${ANDROID_MAIN}/java/app/sowlight/billing/StoreBillingModule.kt`, /override fun (\w+)\(.*promise/g],
])('%s implements every method of NativeStoreBilling', (path, methodPattern) => {
  const specMethods = listMatches(
    readText('src/services/native/specs/NativeStoreBilling.ts'),
    /^ {2}(\w+)\(/gm,
  );

  expect(listMatches(readText(path), methodPattern)).toEqual(specMethods);
});
