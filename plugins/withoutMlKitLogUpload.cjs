// Config plugin: stops ML Kit, expo-camera's Android decoder, from uploading usage logs to Google.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The transport library finds its upload backend in this service's metadata. Without the service it
// discards each event before storing it or scheduling an upload.
const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

module.exports = function withoutMlKitLogUpload(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
};
