const path = require('node:path');

const { version } = require('./package.json');

const BACKGROUND_COLOR = '#121212';
const ICON_BACKGROUND_COLOR = '#2A1A2E';
const ASYNC_STORAGE_SIZE_MB = 512;

const applicationId = process.env.APPLICATION_ID || 'app.talewick';
const appLinkHost = process.env.EXPO_PUBLIC_APP_LINK_HOST;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Paths are absolute because dev/app.config.js re-exports this file from another directory. */
function resolvePath(relativePath) {
  return path.join(__dirname, relativePath);
}

function getAppLinkIntentFilters() {
  if (!appLinkHost) return [];
  const data = ['/work/', '/author/'].map((pathPrefix) => ({
    scheme: 'https',
    host: appLinkHost,
    pathPrefix,
  }));
  return [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }];
}

/** Google's iOS SDK returns to the app through the client ID with its segments reversed. */
function getGoogleSignInPlugins() {
  if (!googleIosClientId) return [];
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Talewick',
  slug: 'talewick',
  scheme: 'talewick',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: resolvePath('assets/icon.png'),
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptiveIcon.png'),
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    intentFilters: getAppLinkIntentFilters(),
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-sqlite',
    'react-native-edge-to-edge',
    '@react-native-community/datetimepicker',
    // The interface is English. Mirroring it on an Arabic device would also swap `textAlign`.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Talewick uses the photo you choose as the cover of your story.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splashIcon.png'),
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [resolvePath('plugins/withAsyncStorageSize.js'), { sizeInMegabytes: ASYNC_STORAGE_SIZE_MB }],
    ...getGoogleSignInPlugins(),
  ],
};
