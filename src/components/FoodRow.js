import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/shallow";
import { combinedRating } from "../rules/combinedRating.js";
import { useApp } from "../store/StoreProvider.js";
import Fill from "./Fill.js";
import Icon from "./Icon.js";
import IconDisc from "./IconDisc.js";
import ListCard from "./ListCard.js";
import RatingBadge from "./RatingBadge.js";
import { allergenWarning, ratingWords, spokenRating } from "./ratingWords.js";
import Row from "./Row.js";
import Tag from "./Tag.js";
import Text from "./Text.js";

const MARK_ICONS = { starred: "star", noted: "stickyNote", overridden: "pencil" };

function rowState({ catalogue, marks, settings }, food) {
  const rated = combinedRating(food, settings.activeProfileIds, marks.overrides.get(food.id));

  return {
    ...rated,
    deciderName: rated.rating > 0 ? catalogue.profiles.get(rated.deciderId).name : undefined,
    category: catalogue.categories.get(food.categoryId),
    starred: marks.starredIds.has(food.id),
    noted: marks.notedIds.has(food.id),
    overridden: marks.overrides.has(food.id),
  };
}

/** `values` is the raw data shown when no profile is active, and `alias` the synonym that a search found. */
export default memo(function FoodRow({ food, values, alias, isInset, onPress }) {
  const { t } = useTranslation();
  const state = useApp(useShallow((app) => rowState(app, food)));
  const { rating, isIncomplete, deciderName, category } = state;
  const marks = Object.keys(MARK_ICONS).filter((mark) => state[mark]);
  const spoken = [
    food.name,
    spokenRating(t, state),
    deciderName,
    category.name,
    values,
    food.isNew && t("foods.new"),
    ...marks.map((mark) => t(`foods.marks.${mark}`)),
  ];

  return (
    <ListCard isInset={isInset} label={spoken.filter(Boolean).join(", ")} onPress={() => onPress(food)}>
      <IconDisc name={category.icon} />
      <Fill>
        <Text variant="strong">
          {food.name}
          {alias && <Text variant="small" quiet>{` (${alias})`}</Text>}
        </Text>
        <Text variant="small" quiet>
          {rating === null
            ? category.name
            : `${category.name} · ${allergenWarning(t, state, deciderName) ?? ratingWords(t, state)}`}
        </Text>
        {values && (
          <Text variant="small" quiet>
            {values}
          </Text>
        )}
      </Fill>
      {!!food.isNew && <Tag>{t("foods.new")}</Tag>}
      {marks.length > 0 && (
        <Row gap={4}>
          {marks.map((mark) => (
            <Icon key={mark} name={MARK_ICONS[mark]} size={15} tone="brown" />
          ))}
        </Row>
      )}
      <RatingBadge rating={rating} isIncomplete={isIncomplete} />
    </ListCard>
  );
});
