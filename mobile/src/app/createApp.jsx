import { preventAutoHideAsync } from "expo-splash-screen";
import "../../global.css";
import Providers from "./Providers";
import { createServices } from "./services/createServices";
import Shell from "./Shell";

/** Returns the root component. The entry point supplies the server's URL and the platform adapters. */
export function createApp({ apiUrl, tokenStore, photoFiles, crashReporter }) {
  if (!apiUrl)
    throw new Error(
      "apiUrl is empty: set EXPO_PUBLIC_API_URL to the server's URL",
    );
  preventAutoHideAsync();
  const services = createServices({
    apiUrl: apiUrl.trim().replace(/\/+$/, ""),
    tokenStore,
    photoFiles,
    crashReporter,
  });

  return function App() {
    return (
      <Providers services={services}>
        <Shell />
      </Providers>
    );
  };
}
