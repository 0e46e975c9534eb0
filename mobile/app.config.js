import englishTexts from "./locales/en.json" with { type: "json" };
import packageJson from "./package.json" with { type: "json" };

const APPLICATION_ID = "app.scenewire.mobile";
// Both stores need a higher number for every upload.
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = "#121212";
const LOCALES = ["en", "de", "fr"];

// The manifest merger removes these even if a library asks for them.
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_BACKGROUND_LOCATION",
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_MEDIA_LOCATION",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
];

/** Release builds refuse plain http, so an app built without an https address could never sign in. */
function assertReleaseApiUrl(apiUrl = "") {
  if (!/^https:\/\/\S+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, but is "${apiUrl}". ` +
        "Set it in the environment or in mobile/.env.",
    );
  }
}

export default function createConfig() {
  // Expo CLI sets NODE_ENV to "production" when it bundles for release.
  if (process.env.NODE_ENV === "production") {
    assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }

  return {
    name: "Scenewire",
    slug: "scenewire",
    version: packageJson.version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    experiments: { reactCompiler: true },
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: "#6F9D48",
    icon: "./assets/images/icon.png",
    updates: { enabled: false },
    locales: Object.fromEntries(
      LOCALES.map((locale) => [locale, `./locales/${locale}.json`]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // A backup would copy unpublished entries to the cloud, and a restore would queue them again.
      allowBackup: false,
      permissions: ["android.permission.CAMERA"],
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptiveIconForeground.png",
        monochromeImage: "./assets/images/adaptiveIconForeground.png",
        backgroundImage: "./assets/images/adaptiveIconBackground.png",
      },
    },
    plugins: [
      [
        "expo-image-picker",
        {
          cameraPermission: englishTexts.ios.NSCameraUsageDescription,
          photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ["expo-localization", { supportedLocales: LOCALES }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/images/splash.png",
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ["./plugins/withAsyncStorageSize.cjs", { megabytes: 64 }],
    ],
  };
}
