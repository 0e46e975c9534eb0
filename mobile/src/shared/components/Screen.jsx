import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonStyles } from "@shared/theme/commonStyles";
import { colors } from "@shared/theme/tokens.json";

/** Keeps `children` clear of the status bar, the home bar and the keyboard. */
export default function Screen({ background, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View role="main" style={styles.screen}>
      {background}
      {/* The keyboard covers the home bar, so the offset cancels that inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={commonStyles.fill}
      >
        <View
          style={[
            commonStyles.fill,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
});
