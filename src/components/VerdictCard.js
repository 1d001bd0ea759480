import { View } from "react-native";
import { themed, usePalette } from "../theme/ThemeProvider.js";
import { radius, space, toneOfRating } from "../theme/tokens.js";
import Fill from "./Fill.js";
import RatingBadge from "./RatingBadge.js";
import Row from "./Row.js";
import Text from "./Text.js";

/** The answer first. Its children are the caution strips. */
export default function VerdictCard({ rating, isIncomplete, title, detail, children }) {
  const styles = useStyles();
  const tone = toneOfRating({ rating, isIncomplete });
  const borderColor = usePalette()[tone].fill;
  return (
    <View style={[styles.card, { borderColor }]}>
      <Row gap={space.md}>
        <RatingBadge rating={rating} isIncomplete={isIncomplete} scale="large" />
        <Fill>
          <Text variant="headline" tone={tone} level={2}>
            {title}
          </Text>
          <Text quiet>{detail}</Text>
        </Fill>
      </Row>
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: {
    padding: space.md,
    gap: 12,
    borderWidth: 2,
    borderRadius: radius.xl,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
}));
