import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager from "toastify-react-native";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors, radii, sizes, textColors } from "@shared/theme/tokens.json";
import Typography from "@shared/theme/Typography";

const TOAST_DURATION_MS = 2800;

function renderToast(Icon, color, message) {
  return (
    <View role="alert" style={[commonStyles.row, styles.toast]}>
      <Icon size={18} color={color} />
      <Typography variant="label" style={commonStyles.fill}>
        {message}
      </Typography>
    </View>
  );
}

const RENDERERS = {
  success: ({ text1 }) => renderToast(CircleCheck, textColors.success, text1),
  error: ({ text1 }) => renderToast(TriangleAlert, textColors.danger, text1),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <ToastManager
        config={RENDERERS}
        duration={TOAST_DURATION_MS}
        topOffset={insets.top + 8}
        showProgressBar={false}
        useModal={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: "none" },
  toast: {
    alignSelf: "stretch",
    marginHorizontal: sizes.gutter,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
});
