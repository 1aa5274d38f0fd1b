// Checks the Android and iOS projects that `expo prebuild` generates. Nothing is compiled.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, describe, it } from 'node:test';

import { generateNativeProjects, listLinkedLibraries } from './generateNativeProjects.mjs';

const GOOGLE_SETTINGS = {
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
};
const UNSET_GOOGLE_SETTINGS = Object.fromEntries(
  Object.keys(GOOGLE_SETTINGS).map((name) => [name, undefined]),
);

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const BUILD_SCRIPT = 'android/app/build.gradle';
const INFO_PLIST = 'ios/Pinproof/Info.plist';
const APP_DELEGATE = 'ios/Pinproof/AppDelegate.swift';

const [defaultDirectory, googleDirectory] = await Promise.all(
  [UNSET_GOOGLE_SETTINGS, GOOGLE_SETTINGS].map(generateNativeProjects),
);

after(() => {
  rmSync(defaultDirectory, { recursive: true });
  rmSync(googleDirectory, { recursive: true });
});

const readText = (directory, file) => readFileSync(path.join(directory, file), 'utf8');

const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

for (const [variantName, directory] of [
  ['without Maps keys and Firebase files', defaultDirectory],
  ['with Maps keys and Firebase files', googleDirectory],
]) {
  const manifest = readText(directory, MANIFEST);
  const infoPlist = readText(directory, INFO_PLIST);

  describe(`the Android project ${variantName}`, () => {
    it('requests only the permissions that the app uses', () => {
      const pattern = /"android\.permission\.(\w+)"(?! tools:node="remove")/g;

      assert.deepEqual(listCaptures(manifest, pattern).sort(), [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'CAMERA',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    it('limits the storage permissions to Android 12 and older', () => {
      const pattern = /_EXTERNAL_STORAGE" android:maxSdkVersion="(\d+)"/g;

      assert.deepEqual(listCaptures(manifest, pattern), ['32', '32']);
    });

    it('keeps tokens out of backups and device transfers', () => {
      assert.match(manifest, /allowBackup="false"/);
      assert.match(manifest, /dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
    });

    it('allows cleartext HTTP in the debug build only', () => {
      const debugManifest = readText(directory, 'android/app/src/debug/AndroidManifest.xml');

      assert.match(debugManifest, /usesCleartextTraffic="true"/);
      assert.doesNotMatch(manifest, /usesCleartextTraffic|networkSecurityConfig/);
    });

    it('opens pinproof:// links', () => {
      assert.match(manifest, /<data android:scheme="pinproof"\/>/);
    });

    it('offers the three languages in the system settings', () => {
      const localeConfig = readText(directory, `${RESOURCES}/xml/locales_config.xml`);

      assert.deepEqual(listCaptures(localeConfig, /name="(.+)"/g), ['en', 'pt-BR', 'es']);
    });

    it('has an adaptive icon on the brand colour', () => {
      const icon = readText(directory, `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);

      assert.match(icon, /@mipmap\/ic_launcher_foreground/);
      assert.match(
        readText(directory, `${RESOURCES}/values/colors.xml`),
        /iconBackground">#7C3AED/,
      );
    });

    it('has a splash image', () => {
      assert.ok(existsSync(`${directory}/${RESOURCES}/drawable-xxhdpi/splashscreen_logo.png`));
    });
  });

  describe(`the iOS project ${variantName}`, () => {
    it('declares only the usage descriptions that the app needs', () => {
      assert.deepEqual(listCaptures(infoPlist, /<key>NS(\w+)UsageDescription/g), [
        'Camera',
        // For expo-dev-client, which removes it from a release build.
        'LocalNetwork',
        'LocationWhenInUse',
        'Microphone',
        'PhotoLibraryAdd',
        'PhotoLibrary',
        'SpeechRecognition',
      ]);
    });

    it('replaces the default usage descriptions of the libraries', () => {
      assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/);
    });

    for (const [language, expectedText] of [
      ['en', /NSCameraUsageDescription = "Take photos/],
      ['pt-BR', /NSCameraUsageDescription = "Tire fotos/],
      ['es', /NSCameraUsageDescription = "Toma fotos/],
    ]) {
      it(`has usage descriptions in ${language}`, () => {
        const file = `ios/Pinproof/Supporting/${language}.lproj/InfoPlist.strings`;

        assert.match(readText(directory, file), expectedText);
      });
    }

    it('refuses cleartext HTTP to internet hosts', () => {
      assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    });

    it('declares no background modes', () => {
      assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
    });

    it('opens pinproof:// links', () => {
      assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>pinproof</);
    });

    for (const image of [
      'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      'SplashScreenLogo.imageset/image@3x.png',
    ]) {
      it(`has the image ${image}`, () => {
        assert.ok(existsSync(`${directory}/ios/Pinproof/Images.xcassets/${image}`));
      });
    }
  });
}

for (const [settingName, file, pattern] of [
  ['the Android Maps key', MANIFEST, /geo\.API_KEY" android:value="android-maps-key"/],
  ['the iOS Maps key', APP_DELEGATE, /provideAPIKey\("ios-maps-key"\)/],
  ['the Google Maps pod', 'ios/Podfile', /pod 'react-native-maps\/Google'/],
  ['the Crashlytics Gradle plugin', BUILD_SCRIPT, /com\.google\.firebase\.crashlytics/],
  ['the Firebase initialization on iOS', APP_DELEGATE, /FirebaseApp\.configure\(\)/],
  ['Firebase through CocoaPods', 'ios/Podfile', /\$RNFirebaseDisableSPM = true/],
  ['static frameworks', 'ios/Podfile.properties.json', /"ios\.useFrameworks": "static"/],
]) {
  it(`adds ${settingName} only with Maps keys and Firebase files`, () => {
    assert.match(readText(googleDirectory, file), pattern);
    assert.doesNotMatch(readText(defaultDirectory, file), pattern);
  });
}

for (const platform of ['android', 'ios']) {
  const listFirebaseLibraries = (env) =>
    listLinkedLibraries(platform, env).filter((name) => name.startsWith('@react-native-firebase/'));

  it(`links Firebase on ${platform} only with its files`, () => {
    assert.deepEqual(listFirebaseLibraries(GOOGLE_SETTINGS), [
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
    ]);
    assert.deepEqual(listFirebaseLibraries(UNSET_GOOGLE_SETTINGS), []);
  });
}
