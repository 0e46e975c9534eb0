import { PortalProvider } from "@gorhom/portal";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { commonStyles } from "@shared/theme/commonStyles";
import { OverlayContext } from "./overlayContext";

/**
 * Renders sheets and dialogs above `children`, which cannot take focus meanwhile. They are not
 * native modals, because iOS cannot present the camera while a modal is being dismissed.
 */
export default function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isOverlayOpen = overlayCount > 0;

  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);
  const context = useMemo(
    () => ({ isOverlayOpen, registerOverlay }),
    [isOverlayOpen, registerOverlay],
  );

  return (
    <OverlayContext value={context}>
      <PortalProvider>
        <View
          collapsable={false}
          aria-hidden={isOverlayOpen}
          inert={isOverlayOpen}
          style={commonStyles.fill}
        >
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}
