import { themed } from "../theme/ThemeProvider.js";
import { radius, space } from "../theme/tokens.js";
import Touchable from "./Touchable.js";

/** One tappable row of a list. `isInset` gives it the page's margins, for lists that run edge to edge. */
export default function ListCard({ isInset, style, ...rest }) {
  const styles = useStyles();
  return <Touchable style={[styles.card, isInset && styles.inset, style]} {...rest} />;
}

const useStyles = themed((palette) => ({
  card: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  inset: { marginHorizontal: space.md, marginBottom: 6 },
}));
