import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themed } from "../theme/ThemeProvider.js";
import { space } from "../theme/tokens.js";
import Row from "./Row.js";

/** Holds a screen's main action, which stays in reach however far the body scrolls. */
export default function Footer({ children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  return <Row style={[styles.footer, { paddingBottom }]}>{children}</Row>;
}

const useStyles = themed((palette) => ({
  footer: { paddingHorizontal: space.md, paddingTop: 12, borderTopWidth: 1, borderColor: palette.divider },
}));
