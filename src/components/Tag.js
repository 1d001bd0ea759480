import { StyleSheet } from "react-native";
import { usePalette } from "../theme/ThemeProvider.js";
import { radius, toneOfRating } from "../theme/tokens.js";
import Icon from "./Icon.js";
import RatingBadge from "./RatingBadge.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** A small label that cannot be tapped, led by a `rating` or an `icon` if it has one. */
export default function Tag({
  rating,
  icon,
  tone = rating === undefined ? "brown" : toneOfRating({ rating }),
  children,
}) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Row gap={5} style={[styles.tag, rating !== undefined && styles.rated, { backgroundColor }]}>
      {rating !== undefined && <RatingBadge rating={rating} scale="small" />}
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="label" tone={tone}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 26,
    maxWidth: "100%",
    paddingLeft: 10,
    paddingRight: 10,
    paddingVertical: 2,
    borderRadius: radius.lg,
  },
  rated: { paddingLeft: 2 },
});
