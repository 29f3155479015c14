// Takes out what libraries add for services that the app does not use: push, and usage metrics sent to Google.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

// ML Kit has no switch for its metrics. Without this entry in the merged manifest, it finds nothing to send them with.
const UPLOAD_BACKEND_REMOVAL = {
  $: {
    'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'android:exported': 'false',
  },
  'meta-data': [
    {
      $: {
        'android:name': 'backend:com.google.android.datatransport.cct.CctBackendFactory',
        'tools:node': 'remove',
      },
    },
  ],
};

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

function withoutAndroidMetrics(config) {
  return withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    const isOther = (service) => service.$['android:name'] !== UPLOAD_BACKEND_REMOVAL.$['android:name'];
    application.service = [...(application.service ?? []).filter(isOther), UPLOAD_BACKEND_REMOVAL];
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    return mod;
  });
}

module.exports = (config) => withoutAndroidMetrics(withoutPushEntitlement(config));
