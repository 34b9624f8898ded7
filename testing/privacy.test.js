import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { Platform } from 'react-native';
import { copiesFolder } from '../src/hooks/backup/copiesFolder';
import { phone } from './fakePhone';

const read = (path) => readFileSync(path, 'utf8');
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

function permissionsIn(path) {
  const { manifest } = parser.parse(read(path));
  return ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []);
}

/** React Native and each autolinked package. */
let nativePackages;
beforeAll(() => {
  const config = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']);
  const { reactNativePath, dependencies } = JSON.parse(config);
  nativePackages = [reactNativePath, ...Object.values(dependencies).map(({ root }) => root)];
});

const linkedFiles = (pattern) =>
  nativePackages.flatMap((root) =>
    readdirSync(root, { recursive: true })
      .filter((path) => pattern.test(path))
      .map((path) => `${root}/${path}`),
  );

test('no permission from the app or a linked package survives in an Android release', () => {
  const own = ['main', 'release'].flatMap((set) =>
    permissionsIn(`android/app/src/${set}/AndroidManifest.xml`),
  );
  const removed = own.filter((p) => p['tools:node'] === 'remove').map((p) => p['android:name']);
  const linked = linkedFiles(/main.AndroidManifest\w*\.xml$/);
  const asked = [...own, ...linked.flatMap(permissionsIn)].map((p) => p['android:name']);
  expect(linked.length).toBeGreaterThanOrEqual(nativePackages.length);
  expect(asked.filter((name) => !removed.includes(name))).toEqual([]);
});

test('iOS asks for nothing, and neither the app nor a linked package collects or tracks', () => {
  expect(read('ios/NeonSignWorkshop/Info.plist')).not.toMatch(/UsageDescription/);
  const own = read('ios/NeonSignWorkshop/PrivacyInfo.xcprivacy');
  expect(own).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  const linked = linkedFiles(/\.xcprivacy$/);
  expect(linked).not.toHaveLength(0);
  for (const privacy of [own, ...linked.map(read)]) {
    expect(privacy).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    expect(privacy).not.toMatch(/<key>NSPrivacyTracking<\/key>\s*<true\/>/);
  }
});

test('safety copies are written where the system’s backups do not reach', async () => {
  await copiesFolder.write('copy', ['{}']);
  const folder = Platform.select({
    ios: '/app data/Library/Application Support/safety-copies',
    android: '/app data/no_backup/safety-copies',
  });
  expect([...phone.files.keys()]).toEqual([folder, `${folder}/copy`]);
  expect(phone.files.get(folder).options).toEqual({ NSURLIsExcludedFromBackupKey: true });
  expect(read('ios/NeonSignWorkshop/AppDelegate.swift')).toMatch(
    /applicationSupportDirectory[^}]*isExcludedFromBackup = true/,
  );
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});

test.each(['Regular', 'Medium', 'SemiBold'])('Inter %s is linked on both platforms', (weight) => {
  const file = `Inter-${weight}.ttf`;
  expect(existsSync(`assets/fonts/${file}`)).toBe(true);
  expect(read('android/app/build.gradle')).toContain('main.assets.srcDirs += "../../assets"');
  expect(read('ios/NeonSignWorkshop/Info.plist')).toContain(`<string>${file}</string>`);
  expect(read('ios/NeonSignWorkshop.xcodeproj/project.pbxproj')).toContain(`${file} in Resources`);
});
