import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';

function resolveProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

if (Platform.OS === 'android') {
  describe('Android project', () => {
    const buildScript = readProjectFile('android/app/build.gradle');
    const activity = readProjectFile('android/app/src/main/java/com/wearworth/app/MainActivity.kt');
    const readManifest = sourceSet =>
      readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
    const releasePermissions = (readManifest('main') + readManifest('release')).match(
      /<uses-permission[^>]*>/g,
    );

    test('requests no permission in a release build', () => {
      expect(releasePermissions.filter(tag => !tag.includes('tools:node="remove"'))).toEqual([]);
    });

    test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
      'removes %s from the merged release manifest',
      permission => {
        expect(releasePermissions).toContainEqual(
          expect.stringContaining(`.${permission}" tools:node="remove"`),
        );
      },
    );

    test('lets a debug build reach Metro', () => {
      expect(readManifest('debug')).toContain('"android.permission.INTERNET" />');
    });

    test('keeps the database out of cloud backup and in a device transfer', () => {
      const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
      expect(readManifest('main')).toContain('dataExtractionRules="@xml/data_extraction_rules"');
      expect(rules).toMatch(/<cloud-backup>.*<exclude domain="file" path="\.".*<\/cloud-backup>/s);
      expect(rules).toMatch(/<device-transfer>\s*<include domain="file" path="\."/);
    });

    test('does not sign a release with the debug key', () => {
      const releaseBuildType = buildScript.slice(buildScript.lastIndexOf('release {'));
      expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
    });

    test('installs the fragment factory before the activity is restored', () => {
      expect(activity).toMatch(/RNScreensFragmentFactory\(\).*super\.onCreate/s);
    });

    test('packages the directory that holds the fonts', () => {
      const [, assetDirectory] = buildScript.match(/assets\.srcDir "(.*)"/);
      const fontPath = `android/app/${assetDirectory}/fonts/Inter-Regular.ttf`;
      expect(existsSync(resolveProjectPath(fontPath))).toBe(true);
    });

    test('starts the registered component', () => {
      expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
    });

    test('has the version of package.json', () => {
      expect(buildScript).toContain(`versionName "${version}"`);
    });
  });
} else {
  describe('iOS project', () => {
    const infoPlist = readProjectFile('ios/Wearworth/Info.plist');
    const xcodeProject = readProjectFile('ios/Wearworth.xcodeproj/project.pbxproj');
    const fontNames = readdirSync(resolveProjectPath('assets/fonts')).filter(name =>
      name.endsWith('.ttf'),
    );

    test.each([...fontNames, 'Ionicons.ttf'])('registers %s', fontName => {
      const [registeredFonts] = infoPlist.match(/<key>UIAppFonts<\/key>.*?<\/array>/s);
      expect(registeredFonts).toContain(`<string>${fontName}</string>`);
    });

    test.each([...fontNames, 'PrivacyInfo.xcprivacy'])('copies %s into the app', fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    });

    test('uses the scene lifecycle', () => {
      expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
      expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
    });

    test('has usage descriptions only for the photo library', () => {
      expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });

    test('starts the registered component', () => {
      expect(readProjectFile('ios/Wearworth/SceneDelegate.swift')).toContain(
        `withModuleName: "${appName}"`,
      );
    });

    test('has the version of package.json', () => {
      const versions = new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[\d.]+/g));
      expect([...versions]).toEqual([version]);
    });
  });
}
