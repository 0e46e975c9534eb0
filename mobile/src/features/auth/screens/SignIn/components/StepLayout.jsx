import { ScrollView, StyleSheet, View } from "react-native";

/** A heading and fields that scroll, above actions that stay within reach of the thumb. */
export default function StepLayout({ heading, actions, children }) {
  return (
    <>
      <ScrollView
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
