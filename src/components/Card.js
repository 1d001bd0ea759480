import { View } from "react-native";
import { themed } from "../theme/ThemeProvider.js";
import { radius, space } from "../theme/tokens.js";

export default function Card({ style, ...rest }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

const useStyles = themed((palette) => ({
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
