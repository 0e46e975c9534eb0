import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Touchable from "@shared/components/Touchable";
import { colors, radii, sizes } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";
import Overlay from "./Overlay";

const ANIMATION_CONFIG = { duration: 180 };

// The library's own handle and background have English-only accessibility labels.
function SheetHandle() {
  const { t } = useTranslation();
  const { close } = useBottomSheet();

  return (
    <Touchable
      aria-label={t("common.close")}
      onPress={() => close()}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Touchable>
  );
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** A bottom sheet that is open while mounted. `label` names it when it shows no `title`. */
export default function Sheet({ title, label = title, onClose, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={label} onClose={onClose}>
      <KeyboardStickyView
        pointerEvents="box-none"
        offset={{ opened: insets.bottom }}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          topInset={insets.top + 8}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + sizes.gutter },
              ]}
            >
              {title && (
                <Typography
                  role="heading"
                  variant="section"
                  style={styles.title}
                >
                  {title}
                </Typography>
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </KeyboardStickyView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignItems: "center",
    justifyContent: "flex-start",
    paddingTop: 10,
    marginBottom: -14,
  },
  handleBar: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  content: { gap: 8, paddingHorizontal: sizes.gutter },
  title: { marginBottom: 4 },
});
