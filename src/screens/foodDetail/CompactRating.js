import { StyleSheet, View } from "react-native";
import Fill from "../../components/Fill.js";
import RatingBadge from "../../components/RatingBadge.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { effectiveRating } from "../../rules/combinedRating.js";
import { space } from "../../theme/tokens.js";
import BundledRating from "./BundledRating.js";
import OverrideControls from "./OverrideControls.js";
import useOverrides from "./useOverrides.js";

export default function CompactRating({ food, profile }) {
  const overrides = useOverrides(food);
  const isOverridden = overrides?.[profile.id] !== undefined;
  return (
    <View role="group" aria-label={profile.name} style={styles.row}>
      <Row gap={12}>
        <RatingBadge rating={effectiveRating(food, profile.id, overrides)} />
        <Fill>
          <Text variant="strong">{profile.name}</Text>
          <Text variant="small" quiet>
            {food.ratings[profile.id]?.comment}
          </Text>
        </Fill>
        {!isOverridden && <OverrideControls isCompact food={food} profile={profile} />}
      </Row>
      {isOverridden && <BundledRating food={food} profile={profile} />}
      {isOverridden && <OverrideControls food={food} profile={profile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, paddingRight: space.sm, paddingVertical: 10, gap: space.sm },
});
