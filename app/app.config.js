const { version } = require('./package.json');
const { scheme } = require('./config/widgets.json');
const widgets = require('./config/widgets.config');

const BRAND = '#210F47';
const APP_ID = 'app.portfoliopodcast';

module.exports = {
  name: 'Portfolio Podcast',
  slug: 'portfolio-podcast',
  scheme,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: widgets.entitlements,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Prices and briefings come from your Portfolio Podcast server, which is on this network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND, lang: 'en' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera scans the sync code shown on your other device.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-font',
    'expo-localization',
    require('./config/backups.config'),
    require('./config/share-links.config'),
    ...widgets.plugins,
  ],
};
