import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the component is mounted, Android's Back calls `onBack` instead of leaving the screen. */
export function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
