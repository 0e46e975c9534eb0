import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "@app/createApp";
import { disableReachabilityProbe } from "@shared/libs/netInfo";
import "./browser/browser.css";
import { openBrowserPhotoFiles } from "./browser/browserPhotoFiles.js";
import { createBrowserTokenStore } from "./browser/browserTokenStore.js";

async function startApp() {
  disableReachabilityProbe();
  const App = createApp({
    // Browser tests serve the export and the API from one origin.
    apiUrl: process.env.EXPO_PUBLIC_API_URL || window.location.origin,
    tokenStore: createBrowserTokenStore(),
    photoFiles: await openBrowserPhotoFiles(),
    crashReporter: { report: (error) => console.error(error) },
  });
  registerRootComponent(App);
}

startApp();
