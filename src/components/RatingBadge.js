import { StyleSheet, View } from "react-native";
import { usePalette } from "../theme/ThemeProvider.js";
import { radius, space, toneOfRating } from "../theme/tokens.js";
import Text from "./Text.js";

const VARIANTS = { small: "label", medium: "heading", large: "title" };

const ratingMark = ({ rating, isIncomplete }) => `${rating ?? "–"}${isIncomplete ? "?" : ""}`;

export default function RatingBadge({ rating, isIncomplete, scale = "medium" }) {
  const { fill, onFill } = usePalette()[toneOfRating({ rating, isIncomplete })];
  return (
    <View style={[styles.badge, styles[scale], { backgroundColor: fill }]}>
      <Text variant={VARIANTS[scale]} style={{ color: onFill }}>
        {ratingMark({ rating, isIncomplete })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.xs },
  small: { minWidth: 22, minHeight: 22, borderRadius: radius.pill },
  medium: { minWidth: 36, minHeight: 36, borderRadius: radius.md },
  large: { minWidth: 60, minHeight: 60, borderRadius: radius.lg },
});
