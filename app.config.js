const { version } = require('./package.json');

const APP_ID = 'org.example.receiptkeeper';
const NAVY = '#1C2A4E';

const FILE_TYPES = ['application/pdf', 'image/*', 'message/rfc822'];
/** As many as a receipt can have pages. */
const MOST_SHARED_FILES = 200;

const systemTexts = require('./assets/locales/en.json').ios;
const cameraPermission = systemTexts.NSCameraUsageDescription;

module.exports = {
  name: systemTexts.CFBundleDisplayName,
  slug: 'receipt-warranty-manager',
  scheme: 'receiptkeeper',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    de: './assets/locales/de.json',
    en: './assets/locales/en.json',
    fr: './assets/locales/fr.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // A sync server at home may speak plain http.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: systemTexts.NSLocalNetworkUsageDescription,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Receipt',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [
            'com.adobe.pdf',
            'public.image',
            'public.email-message',
            'com.apple.mail.email',
          ],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/android-foreground.png',
      monochromeImage: './assets/images/android-monochrome.png',
      backgroundColor: NAVY,
    },
    // Libraries ask for these; the system's pickers need none of them.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: FILE_TYPES.map((mimeType) => ({
      action: 'VIEW',
      category: ['DEFAULT'],
      data: [{ scheme: 'content', mimeType }],
    })),
  },
  web: { output: 'single', bundler: 'metro', favicon: './assets/images/favicon.png' },
  plugins: [
    // First in the list runs last, so it can take back what the others add.
    './plugins/withoutPushOrMetrics',
    './plugins/withReceiptBackup',
    './plugins/withSingleDelivery',
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['de', 'en', 'fr'] }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-build-properties',
      {
        // The PDF view's WebAssembly needs SIMD, which came with iOS 16.4.
        ios: { deploymentTarget: '16.4' },
        // Android cannot allow plain http by address range, so the sync client checks the address itself.
        android: { usesCleartextTraffic: true },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: systemTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['react-native-document-scanner-plugin', { cameraPermission }],
    ['expo-notifications', { icon: './assets/images/notification.png', color: NAVY }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MOST_SHARED_FILES,
            supportsFileWithMaxCount: MOST_SHARED_FILES,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', ...FILE_TYPES],
          // A mix of kinds is sent as */*, which matches any of these.
          multipleShareMimeTypes: ['text/plain', ...FILE_TYPES],
        },
      },
    ],
  ],
};
