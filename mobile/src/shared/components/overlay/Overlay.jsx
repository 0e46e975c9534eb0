import { Portal } from "@gorhom/portal";
import { use, useEffect, useRef } from "react";
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useAndroidBack } from "@shared/hooks/useAndroidBack";
import { colors } from "@shared/theme/tokens.json";
import { OverlayContext } from "./overlayContext";

function moveFocusTo(view) {
  // On a phone, View.focus() does not move the screen reader.
  if (Platform.OS === "web") view.focus();
  else AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}

function OverlayFrame({ label, onClose, children }) {
  const { registerOverlay } = use(OverlayContext);
  const frameRef = useRef(null);

  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    moveFocusTo(frameRef.current);
    return registerOverlay();
  }, [registerOverlay]);

  function handleKeyDown(event) {
    if (event.nativeEvent.key === "Escape") onClose();
  }

  return (
    <View
      ref={frameRef}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      onKeyDownCapture={handleKeyDown}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {children}
    </View>
  );
}

/** A modal layer that holds focus. Back, Escape and a tap on the scrim call `onClose`. */
export default function Overlay(props) {
  return (
    <Portal>
      <OverlayFrame {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
