import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import SendingWakeLock from "@features/outbox/components/SendingWakeLock";
import OverlayHost from "@shared/components/overlay/OverlayHost";
import ToastHost from "@shared/components/ToastHost";
import { useServices } from "@shared/hooks/useServices";
import { colors, sizes } from "@shared/theme/tokens.json";
import CrashBoundary from "./CrashBoundary";
import Navigation from "./navigation/Navigation";
import { saveOpenTicker } from "./navigation/openTicker";
import { connectDeviceState } from "./services/connectDeviceState";
import { restoreApp } from "./services/restoreApp";

export default function Shell() {
  const services = useServices();
  const [launchState, setLaunchState] = useState(null);

  useEffect(() => {
    restoreApp(services).then(setLaunchState);
    return connectDeviceState(services.outbox);
  }, [services]);

  useEffect(() => {
    if (launchState) hideSplashScreen();
  }, [launchState]);

  // Recovery starts from the list, in case the open thread caused the crash.
  function handleCrash(error) {
    services.reportError(error);
    saveOpenTicker(services.diskCache, null);
    setLaunchState({ openTicker: null });
  }

  return (
    <View style={styles.column}>
      <StatusBar style="light" />
      {launchState && (
        <CrashBoundary onCrash={handleCrash}>
          <OverlayHost>
            <Navigation openTicker={launchState.openTicker} />
          </OverlayHost>
        </CrashBoundary>
      )}
      <SendingWakeLock />
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: "center",
    overflow: "hidden",
    width: "100%",
    maxWidth: sizes.column,
    backgroundColor: colors.screen,
  },
});
