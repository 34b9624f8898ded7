import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

const read = (path) => readFileSync(path, 'utf8');
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

function permissionsIn(path) {
  const { manifest } = parser.parse(read(path));
  return ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []);
}

function linkedManifests() {
  const config = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config']);
  return Object.values(JSON.parse(config).dependencies)
    .filter(({ platforms }) => platforms.android)
    .flatMap(({ platforms }) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(
        (name) => `${platforms.android.sourceDir}/src/main/${name}`,
      ),
    )
    .filter(existsSync);
}

test('no permission from the app or a linked package survives in an Android release', () => {
  const own = ['main', 'release'].flatMap((set) =>
    permissionsIn(`android/app/src/${set}/AndroidManifest.xml`),
  );
  const removed = own.filter((p) => p['tools:node'] === 'remove').map((p) => p['android:name']);
  const linked = linkedManifests();
  const asked = [...own, ...linked.flatMap(permissionsIn)].map((p) => p['android:name']);
  expect(linked).not.toHaveLength(0);
  expect(asked.filter((name) => !removed.includes(name))).toEqual([]);
});

test('iOS asks for nothing and declares no collection', () => {
  expect(read('ios/NeonSignWorkshop/Info.plist')).not.toMatch(/UsageDescription/);
  const privacy = read('ios/NeonSignWorkshop/PrivacyInfo.xcprivacy');
  expect(privacy).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  expect(privacy).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
});

test.each(['Regular', 'Medium', 'SemiBold'])('Inter %s is linked on both platforms', (weight) => {
  const file = `Inter-${weight}.ttf`;
  expect(existsSync(`assets/fonts/${file}`)).toBe(true);
  expect(read('android/app/build.gradle')).toContain('main.assets.srcDirs += "../../assets"');
  expect(read('ios/NeonSignWorkshop/Info.plist')).toContain(`<string>${file}</string>`);
  expect(read('ios/NeonSignWorkshop.xcodeproj/project.pbxproj')).toContain(`${file} in Resources`);
});
