import { registerRootComponent } from "expo";
import { createApp } from "./src/app/createApp.jsx";
import { startCrashReporter } from "./src/app/platform/crashReporter.js";
import { createPhotoFiles } from "./src/app/platform/photoFiles.js";
import { removeStalePickerFiles } from "./src/app/platform/removeStalePickerFiles.js";
import { createSecureTokenStore } from "./src/app/platform/secureTokenStore.js";
import { disableReachabilityProbe } from "./src/shared/libs/netInfo.js";

// This comes first: Bugsnag starts NetInfo, whose default probe calls a third party.
disableReachabilityProbe();

const crashReporter = startCrashReporter({
  apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  notifyUrl: process.env.EXPO_PUBLIC_BUGSNAG_NOTIFY_URL,
});

removeStalePickerFiles().catch(crashReporter.report);

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    tokenStore: createSecureTokenStore(),
    photoFiles: createPhotoFiles(),
    crashReporter,
  }),
);
