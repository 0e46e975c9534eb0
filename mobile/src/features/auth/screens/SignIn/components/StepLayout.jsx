import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** A heading and fields that scroll, above actions that stay within reach of the thumb. */
export default function StepLayout({ heading, actions, children }) {
  const scrollRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // A ScrollView keeps its offset when the keyboard shrinks it, which hides the fields on a small phone.
  function revealFields() {
    if (isKeyboardVisible) scrollRef.current.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        onLayout={revealFields}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.spaceAbove} />
        <View style={styles.heading}>{heading}</View>
        <View style={styles.fields}>{children}</View>
        <View style={styles.spaceBelow} />
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 20 },
  spaceAbove: { flexGrow: 2, minHeight: 12 },
  spaceBelow: { flexGrow: 3 },
  heading: { gap: 6, marginBottom: 32 },
  fields: { gap: 14 },
  actions: { gap: 12, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20 },
});
