const withAndroidSourceFile = require('./with-android-source-file');

// Only the release manifest, because a debug build loads its JavaScript from Metro.
// Android System WebView reports usage and checks URLs through its own process unless the app opts out.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
  <application>
    <meta-data android:name="android.webkit.WebView.MetricsOptOut" android:value="true"/>
    <meta-data android:name="android.webkit.WebView.EnableSafeBrowsing" android:value="false"/>
  </application>
</manifest>
`;

/** Takes network access away from Android release builds. */
module.exports = function withOfflineRelease(config) {
  return withAndroidSourceFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
};
