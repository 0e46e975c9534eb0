import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useCallback, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useHasToken, useSession } from "@features/auth/hooks/useSession";
import SignInScreen from "@features/auth/screens/SignIn/SignInScreen";
import SessionMonitor from "@features/auth/components/SessionMonitor";
import QueueScreen from "@features/outbox/screens/Queue/QueueScreen";
import SettingsScreen from "@features/settings/screens/Settings/SettingsScreen";
import ThreadScreen from "@features/thread/screens/Thread/ThreadScreen";
import TickerListScreen from "@features/tickers/screens/TickerList/TickerListScreen";
import TickerSearchScreen from "@features/tickers/screens/TickerSearch/TickerSearchScreen";
import { useServices } from "@shared/hooks/useServices";
import { colors } from "@shared/theme/tokens.json";
import { saveOpenTicker } from "./openTicker";

const Stack = createNativeStackNavigator();
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen },
};

function buildInitialState(ticker) {
  return ticker
    ? { routes: [{ name: "Tickers" }, { name: "Thread", params: { ticker } }] }
    : undefined;
}

export default function Navigation({ openTicker }) {
  const { diskCache } = useServices();
  const userId = useSession((state) => state.user?.id);
  const hasToken = useHasToken();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const openSignIn = useCallback(
    () => navigationRef.navigate("SignIn"),
    [navigationRef],
  );

  function handleStateChange(state) {
    const threadRoute = state.routes.findLast(({ name }) => name === "Thread");
    saveOpenTicker(diskCache, threadRoute?.params.ticker ?? null);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={buildInitialState(openTicker)}
      onReady={() => setIsReady(true)}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "none" : "default",
        }}
      >
        {userId && (
          <Stack.Group navigationKey={userId}>
            <Stack.Screen name="Tickers" component={TickerListScreen} />
            <Stack.Screen name="Search" component={TickerSearchScreen} />
            <Stack.Screen
              name="Thread"
              component={ThreadScreen}
              getId={({ params }) => params.ticker.id}
            />
            <Stack.Screen name="Queue" component={QueueScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </Stack.Group>
        )}
        {!hasToken && <Stack.Screen name="SignIn" component={SignInScreen} />}
      </Stack.Navigator>
      {isReady && userId && (
        <SessionMonitor key={userId} openSignIn={openSignIn} />
      )}
    </NavigationContainer>
  );
}
