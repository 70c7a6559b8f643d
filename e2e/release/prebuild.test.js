import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { APP, ROOT, tool } from '../../scripts/lib/run.js';
import { purposesNeeded } from './linkedFrameworks.js';

// On a copy, since prebuild rewrites package.json and would replace a developer's own projects.
const project = mkdtempSync(path.join(tmpdir(), 'beongae-prebuild-'));
const COPIED = [
  'package.json',
  'app.config.js',
  'palette.js',
  'prebuildPlugin.cjs',
  'assets/icons',
  'locales',
];
const SETTINGS = {
  API_URL: 'https://beongae.example.org',
  APP_ID: 'org.example.neighbors',
  ANDROID_MAPS_KEY: 'test-maps-key',
};

const prebuild = (settings) =>
  spawnSync(process.execPath, tool('expo/bin/cli', 'prebuild', '--no-install'), {
    cwd: project,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });

const read = (file) => readFileSync(path.join(project, file), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => read('ios/Beongae/Info.plist');
const entitlements = () => read('ios/Beongae/Beongae.entitlements');

before(() => {
  for (const file of COPIED) {
    cpSync(path.join(APP, file), path.join(project, file), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  const { status, stderr } = prebuild(SETTINGS);
  assert.equal(status, 0, stderr);
});
after(() => rmSync(project, { recursive: true }));

test('Android asks only for what the app uses', () => {
  const asked = [...manifest().matchAll(/<uses-permission [^>]*?permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.match(manifest(), /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  assert.match(manifest(), /permission\.RECORD_AUDIO" tools:node="remove"/);
  // expo-image-picker's own manifest asks for it, as Gradle merges them.
  assert.doesNotMatch(manifest(), /permission\.CAMERA" tools:node="remove"/);
});

test('iOS has a purpose, in both languages, for all that its libraries link, and no other', async () => {
  const declared = infoPlist()
    .match(/NS\w+UsageDescription/g)
    .sort();
  assert.deepEqual(declared, await purposesNeeded());
  const texts = (language) => read(`ios/Beongae/Supporting/${language}.lproj/InfoPlist.strings`);
  for (const key of declared) {
    assert.match(infoPlist(), new RegExp(`${key}</key>\\s*<string>Beongae `));
    assert.match(texts('en'), new RegExp(`${key}"? = "Beongae `));
    assert.match(texts('ko'), new RegExp(`${key}"? = "[가-힣]`));
  }
});

test('iOS has the scene life cycle and the background task, and no push', () => {
  assert.match(infoPlist(), /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
  assert.match(read('ios/Beongae/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  const modes = infoPlist().match(/UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s)[1];
  assert.match(modes, /processing/);
  assert.doesNotMatch(modes, /location|remote-notification|audio/);
  assert.match(infoPlist(), /BGTaskSchedulerPermittedIdentifiers/);
  assert.doesNotMatch(entitlements(), /aps-environment/);
});

test('the privacy manifest declares what the server keeps, and no tracking', () => {
  const privacy = read('ios/Beongae/PrivacyInfo.xcprivacy');
  for (const type of ['PhoneNumber', 'CoarseLocation', 'PhotosorVideos', 'EmailsOrTextMessages']) {
    assert.match(privacy, new RegExp(`<string>NSPrivacyCollectedDataType${type}<`));
  }
  assert.doesNotMatch(privacy, /PreciseLocation|Tracking<\/key>\s*<true/);
  assert.match(
    read('ios/Beongae.xcodeproj/project.pbxproj'),
    /PrivacyInfo\.xcprivacy in Resources/
  );
});

test("both open the server's shared links", () => {
  assert.match(entitlements(), /<string>applinks:beongae\.example\.org</);
  const filter = manifest().match(
    /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s
  )[0];
  assert.match(
    filter,
    /scheme="https" android:host="beongae\.example\.org" android:pathPrefix="\/m\/"/
  );
  assert.match(filter, /category\.BROWSABLE/);
});

test('neither app speaks plain HTTP to the internet', () => {
  assert.match(manifest(), /usesCleartextTraffic="false"/);
  assert.match(infoPlist(), /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('both have the name, id, link scheme, icon and splash; Android the maps key', () => {
  assert.match(read('android/app/build.gradle'), /applicationId 'org\.example\.neighbors'/);
  assert.match(read('android/app/src/main/res/values-b+ko/strings.xml'), /app_name">"?번개/);
  assert.match(manifest(), /android:scheme="beongae"/);
  assert.match(manifest(), /geo\.API_KEY" android:value="test-maps-key"/);
  assert.ok(read('android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp'));
  assert.ok(read('android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png'));

  assert.match(read('ios/Beongae.xcodeproj/project.pbxproj'), /org\.example\.neighbors/);
  assert.match(infoPlist(), /<string>beongae<\/string>/);
  assert.match(read('ios/Beongae/Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
  assert.match(read('ios/Beongae/SplashScreen.storyboard'), /SplashScreenLogo/);
});

test('without an https:// server address, prebuild stops and names the setting', () => {
  for (const API_URL of ['', 'http://beongae.example.org']) {
    const { status, stderr } = prebuild({ ...SETTINGS, API_URL });
    assert.notEqual(status, 0);
    assert.match(stderr, /Set API_URL/);
  }
});

test('BUILD_NUMBER numbers both builds, and must be a whole number', () => {
  assert.equal(prebuild({ ...SETTINGS, BUILD_NUMBER: '42' }).status, 0);
  assert.match(read('android/app/build.gradle'), /versionCode 42\b/);
  assert.match(infoPlist(), /CFBundleVersion<\/key>\s*<string>42</);
  assert.match(prebuild({ ...SETTINGS, BUILD_NUMBER: '1.2' }).stderr, /BUILD_NUMBER must be/);
});

test('a recreated activity drops its old link before Expo reads it', () => {
  const activity = read('android/app/src/main/java/org/example/neighbors/MainActivity.kt');
  assert.match(activity, /savedInstanceState != null.*intent\.setData\(null\)[^}]*super\.onCreate/);
  assert.equal(activity.match(/val fromRecents/g).length, 1);
});
