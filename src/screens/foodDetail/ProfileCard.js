import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Fill from "../../components/Fill.js";
import Notice from "../../components/Notice.js";
import RatingBadge from "../../components/RatingBadge.js";
import { ratingWords } from "../../components/ratingWords.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { ratingAt } from "../../rules/amounts.js";
import { effectiveRating } from "../../rules/combinedRating.js";
import { formatNumber } from "../../rules/portions.js";
import { useCatalogue } from "../../store/hooks.js";
import { space, toneOfRating } from "../../theme/tokens.js";
import AmountBar from "./AmountBar.js";
import BundledRating from "./BundledRating.js";
import Flags from "./Flags.js";
import OverrideControls from "./OverrideControls.js";
import useOverrides from "./useOverrides.js";
import ValueTable from "./ValueTable.js";

const keepUnitsAttached = (text) => text.replace(/(\d) (?=[mµ]?g\b)/g, "$1\u00a0");

export default function ProfileCard({ food, profile, grams, triedGrams, overallGrams }) {
  const { t } = useTranslation();
  const overrides = useOverrides(food);
  const nutrients = useCatalogue().nutrients.filter(({ profileIds }) => profileIds.includes(profile.id));
  const bundled = food.ratings[profile.id];
  const isOverridden = overrides?.[profile.id] !== undefined;
  const tried = triedGrams && !isOverridden ? ratingAt(food, profile.id, triedGrams) : null;
  const shown = tried ?? { rating: effectiveRating(food, profile.id, overrides) };
  const words = ratingWords(t, { ...shown, deciderId: profile.id });

  return (
    <Card role="group" aria-label={profile.name} style={styles.card}>
      <Row gap={12}>
        <RatingBadge {...shown} />
        <Fill>
          <Text variant="heading" level={2}>
            {profile.name}
          </Text>
          <Text variant="label" tone={toneOfRating(shown)}>
            {tried ? t("amount.at", { words, amount: formatNumber(triedGrams) }) : words}
          </Text>
        </Fill>
      </Row>
      {!!triedGrams && !tried && <Notice tone="grey">{t("amount.fixed")}</Notice>}
      {isOverridden && <BundledRating food={food} profile={profile} />}
      {bundled?.basis !== "own" && (
        <Text>{bundled ? keepUnitsAttached(bundled.comment) : t("food.noBasis")}</Text>
      )}
      {!!bundled?.blame && <Text variant="label">{t("food.blame", { name: bundled.blame })}</Text>}
      <Flags rated={bundled} />
      {!isOverridden && (
        <AmountBar
          food={food}
          profileId={profile.id}
          grams={triedGrams ?? food.portionGrams}
          overallGrams={overallGrams}
        />
      )}
      {nutrients.length > 0 && !!food.portionGrams && (
        <ValueTable food={food} nutrients={nutrients} grams={grams} />
      )}
      <Row wraps spread gap={0}>
        <Text variant="small" quiet>
          {t(`food.basis.${bundled?.basis ?? "none"}`)}
        </Text>
        <OverrideControls food={food} profile={profile} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.xs } });
