import { StyleSheet, View } from "react-native";

/** Takes whatever room is left. */
export default function Fill({ style, ...rest }) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
