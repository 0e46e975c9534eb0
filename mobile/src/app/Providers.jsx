import { QueryClientProvider } from "@tanstack/react-query";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { ServicesContext } from "@shared/hooks/useServices";
import DateFormatterProvider from "@shared/i18n/DateFormatterProvider";
import { colors } from "@shared/theme/tokens.json";

export default function Providers({ services, children }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.i18n}>
          <DateFormatterProvider>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>{children}</KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </DateFormatterProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.black },
});
