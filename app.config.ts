import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.morsecodelearning';

/** `colour.page`. Expo reads this file without following TypeScript imports. */
const GROUND = '#0D0D0D';

const MICROPHONE_PROMPT =
  'The microphone is used to hear Morse code and turn it into text. The sound is never recorded or sent anywhere.';

/** Asked for by Expo's template, expo-file-system or ExoPlayer, and never used. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'WAKE_LOCK',
];

/** Debug builds need these to reach Metro and to draw the developer menu. */
const DEBUG_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'SYSTEM_ALERT_WINDOW',
];

function qualified(permissions: readonly string[]): string[] {
  return permissions.map((name) => `android.permission.${name}`);
}

const config: ExpoConfig = {
  name: 'Morse Code Learning',
  slug: 'morse-code-learning',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Else an iPad turns the app sideways, where the key has no room.
    requireFullScreen: true,
    // The full name does not fit under the icon.
    infoPlist: { CFBundleDisplayName: 'Morse' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: qualified(UNUSED_PERMISSIONS),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: GROUND,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // iOS stops an app at launch if it was built with SDK 27 and has no scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: GROUND,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_PROMPT,
        enableBackgroundPlayback: false,
      },
    ],
    [
      // @siteed/expo-audio-studio re-exports this package, but not its plugin.
      '@siteed/audio-studio',
      {
        enablePhoneStateHandling: false,
        enableNotifications: false,
        enableBackgroundAudio: false,
        enableDeviceDetection: false,
        iosConfig: { microphoneUsageDescription: MICROPHONE_PROMPT },
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        // Else the native build downloads decoders that the app never calls.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    ['./plugins/withDebugOnlyPermissions', qualified(DEBUG_PERMISSIONS)],
  ],
};

export default config;
