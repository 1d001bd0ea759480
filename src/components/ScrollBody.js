import { ScrollView, StyleSheet } from "react-native";
import { space } from "../theme/tokens.js";
import useBottomClearance from "./useBottomClearance.js";

export default function ScrollBody(props) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      tabIndex={0}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.md },
});
