import { use, useEffect, useRef } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { OverlayContext } from "@shared/components/overlay/overlayContext";
import { useHasToken } from "./useSession";

/** Calls `openSignIn` once per expired session, when it would not interrupt typing or a sheet. */
export function useSignInPrompt(openSignIn) {
  const isExpired = !useHasToken();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { isOverlayOpen } = use(OverlayContext);
  const canPrompt = !isKeyboardVisible && !isOverlayOpen;
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isExpired) {
      hasPrompted.current = false;
    } else if (canPrompt && !hasPrompted.current) {
      hasPrompted.current = true;
      openSignIn();
    }
  }, [isExpired, canPrompt, openSignIn]);
}
