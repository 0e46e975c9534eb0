import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { getEntryLabel } from "@shared/i18n/getEntryLabel";
import { translateError } from "@shared/i18n/translateError";

// Some devices have no haptic engine. The outcome is also shown and announced.
function ignoreHapticError() {}

/** Tells an editor who is not looking at the screen what became of an item. */
export function createOutboxFeedback({ t }) {
  function signalConfirmation(entry, item) {
    const outcome =
      item.op === "update" || item.op === "removeImage"
        ? "changed"
        : entry.state;
    AccessibilityInfo.announceForAccessibility(
      t(`confirmation.${outcome}`, { label: getEntryLabel(t, item.payload) }),
    );
    if (outcome === "published")
      impactAsync(ImpactFeedbackStyle.Light).catch(ignoreHapticError);
  }

  function signalFailure(item) {
    const message = t("queue.notSent", {
      reason: translateError(t, item.lastError),
    });
    AccessibilityInfo.announceForAccessibility(
      `${message} ${getEntryLabel(t, item.payload)}`,
    );
    notificationAsync(NotificationFeedbackType.Error).catch(ignoreHapticError);
  }

  return { signalConfirmation, signalFailure };
}
