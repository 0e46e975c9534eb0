import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

// A layout event can arrive after its row has moved. FlashList's earlier handler then throws if the
// list has shrunk below that row's earlier index, so the event goes to the current handler.
function Cell({ onLayout, ...viewProps }) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={(event) => currentHandler.current(event)} />
  );
}

/** A recycling list whose rows take a tap while the keyboard is up. */
export default function List(listProps) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
