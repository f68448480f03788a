import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig, IOSConfig } from '@expo/config-plugins';

import { colour } from '@/theme';

const ROOT = join(__dirname, '..');
const copy = mkdtempSync(join(tmpdir(), 'morse-prebuild-'));

/** From the manifest of expo-audio's ExoPlayer (media3), which Gradle fetches. */
const MAVEN_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'WAKE_LOCK'];

function run(cwd: string, script: string, ...args: string[]) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const autolinking = (...args) =>
  JSON.parse(run(ROOT, 'expo/bin/autolinking', ...args, '--json'));

/** Each package that the native build links, with its Android source folder. */
function linked(platform: 'android' | 'ios'): Record<string, string> {
  const { modules } = autolinking(
    'resolve',
    '-p',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = autolinking('react-native-config', '-p', platform);
  return Object.fromEntries([
    ...Object.values(dependencies).map(({ name, root }) => [
      name,
      join(root, 'android'),
    ]),
    ...modules.map(({ packageName, projects }) => [
      packageName,
      projects?.[0]?.sourceDir,
    ]),
  ]);
}

const manifestAt = async (path: string) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

/** Gradle's merge: from libraries up to the build type, a removal beats all below. */
async function permissionsOf(buildType: 'debug' | 'release') {
  const modules = [
    join(ROOT, 'node_modules/react-native/ReactAndroid'),
    ...Object.values(linked('android')),
    join(copy, 'android/app'),
  ];
  const paths = modules
    .flatMap((module) =>
      ['main', buildType].map((set) =>
        join(module, 'src', set, 'AndroidManifest.xml'),
      ),
    )
    .filter(existsSync);
  const permissions = new Set(MAVEN_PERMISSIONS);
  for (const path of paths) {
    const manifest = await manifestAt(path);
    const uses = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
      (tag) => manifest[tag] ?? [],
    );
    for (const { $ } of uses) {
      const name = $['android:name'].replace('android.permission.', '');
      permissions[$['tools:node'] === 'remove' ? 'delete' : 'add'](name);
    }
  }
  return [...permissions].sort();
}

const generated = (path: string) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(join(ROOT, path), join(copy, path), { recursive: true });
  }
  symlinkSync(
    join(ROOT, 'node_modules'),
    join(copy, 'node_modules'),
    'junction',
  );
  run(copy, 'expo/bin/cli', 'prebuild', '--no-install');
}, 300_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  it('asks only for the microphone, audio settings and vibration in a release', async () => {
    expect(await permissionsOf('release')).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('compiles every patched package, so that no prebuilt copy is linked', () => {
    const { modules, configuration } = autolinking('resolve', '-p', 'android');
    const patched = readdirSync(join(ROOT, 'patches')).map((file) =>
      file.replace(/\+\d.*/, '').replace('+', '/'),
    );
    const prebuilt = modules
      .filter(({ packageName }) => patched.includes(packageName))
      .flatMap(({ projects }) => projects)
      .filter(({ publication }) => publication);
    expect(configuration.buildFromSource).toEqual(
      prebuilt.map(({ name }) => name),
    );
  });

  it('lets a debug build reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
    expect(generated('android/app/src/debug/AndroidManifest.xml')).toContain(
      'usesCleartextTraffic="true"',
    );
  });

  it('has no cloud backup and no background service', async () => {
    const {
      application: [application],
    } = await manifestAt(
      join(copy, 'android/app/src/main/AndroidManifest.xml'),
    );
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'net.siteed.audiostudio.AudioRecordingService',
        'tools:node': 'remove',
      },
    ]);
  });

  it("draws icon, splash and window on the theme's ground", () => {
    const colours = generated('android/app/src/main/res/values/colors.xml');
    for (const name of [
      'iconBackground',
      'splashscreen_background',
      'activityBackground',
    ]) {
      expect(colours).toContain(`"${name}">${colour.page}<`);
    }
    expect(
      generated('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toMatch(/<foreground[^]*<monochrome/);
  });
});

describe('iOS', () => {
  const info = () =>
    readFileSync(IOSConfig.Paths.getInfoPlistPath(copy), 'utf8');

  it('asks only for the microphone, and says why', () => {
    expect(info().match(/\w+UsageDescription/g)).toEqual([
      'NSMicrophoneUsageDescription',
    ]);
    expect(info()).toMatch(
      /UsageDescription<\/key>\s*<string>.*hear Morse code.*never recorded/,
    );
  });

  it('starts in a scene, as the iOS 27 SDK demands', () => {
    expect(info()).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    expect(IOSConfig.Paths.getAppDelegate(copy).contents).not.toContain(
      'UIWindow(frame:',
    );
  });

  it('has no background mode', () => {
    expect(info()).not.toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>/);
  });

  it('is dark, and runs on an iPad', () => {
    expect(info()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Dark/);
    expect(
      readFileSync(IOSConfig.Paths.getPBXProjectPath(copy), 'utf8'),
    ).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
});

it.each(['android', 'ios'] as const)(
  'links every package that has %s code',
  (platform) => {
    const { dependencies } = JSON.parse(generated('package.json'));
    const native = [
      '@siteed/audio-studio',
      ...Object.keys(dependencies),
    ].filter((name) =>
      (platform === 'ios' ? ['ios', 'apple'] : ['android']).some((folder) =>
        existsSync(join(ROOT, 'node_modules', name, folder)),
      ),
    );
    expect(native).toContain('expo-audio');
    expect(Object.keys(linked(platform))).toEqual(
      expect.arrayContaining(native),
    );
  },
);
