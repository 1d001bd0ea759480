import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Fill from "../../components/Fill.js";
import Icon from "../../components/Icon.js";
import RatingBadge from "../../components/RatingBadge.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { dependsOnDose } from "../../rules/amounts.js";
import { capitalise } from "../../rules/wording.js";
import { useProfileNames } from "../../store/hooks.js";
import { usePalette } from "../../theme/ThemeProvider.js";
import { radius, space, toneOfRating } from "../../theme/tokens.js";

const ROUTES = {
  food: ({ id }) => ["Food", { foodId: id }],
  additive: ({ id }) => ["Additive", { id }],
  labelWord: ({ id }) => ["Ingredient", { id }],
};

function reasonFor(t, { kind, item, isTrace }, { profileId, isOverride, isByWord }, foodDetails) {
  if (isTrace) return t("label.reasons.trace");
  if (isOverride) return t("label.reasons.override");
  if (isByWord) return t("label.reasons.allergenWord");
  if (kind === "food") return foodDetails?.get(item.id)?.ratings[profileId].comment;
  return item.comment ?? item.comments[profileId];
}

export default function FlaggedRow({ finding, foodDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const namesOf = useProfileNames();
  const { kind, item, text, flags, isMinor } = finding;
  const tone = toneOfRating(flags[0]);
  const backgroundColor = usePalette()[tone].tint;

  const lines = [];
  for (const { profileId, rating, ...flag } of flags) {
    const reason = reasonFor(t, finding, { profileId, ...flag }, foodDetails);
    const sameReason = lines.filter((line) => line.reason === reason);
    const twin = sameReason.find((line) => line.rating === rating);
    if (twin) twin.ids.push(profileId);
    else lines.push({ ids: [profileId], rating, reason, isRepeat: sameReason.length > 0 });
  }
  const byDose = isMinor ? flags.map(({ profileId }) => profileId).filter(dependsOnDose) : [];
  const isOtherName = item && item.name.toLowerCase() !== text.toLowerCase();
  const Box = item ? Touchable : View;

  return (
    <Box
      style={[styles.row, { backgroundColor }]}
      {...(item && { onPress: () => navigation.navigate(...ROUTES[kind](item)) })}
    >
      <RatingBadge rating={flags[0].rating} />
      <Fill style={styles.lines}>
        <Text variant="strong" tone={tone}>
          {capitalise(text)}
          {isOtherName && <Text variant="small" quiet>{`  ${item.name}`}</Text>}
        </Text>
        {lines.map(({ ids, rating, reason, isRepeat }) => (
          <Text key={ids[0]} variant="small">
            <Text variant="label">{t("label.flag", { profiles: namesOf(ids), rating })} </Text>
            {!isRepeat && reason}
          </Text>
        ))}
        {byDose.length > 0 && (
          <Text variant="small" quiet>
            {t("label.smallAmount", { profiles: namesOf(byDose) })}
          </Text>
        )}
      </Fill>
      {item && <Icon name="chevronRight" size={18} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 12, padding: 12, borderRadius: radius.lg },
  lines: { gap: space.xs },
});
