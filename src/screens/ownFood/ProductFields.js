import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Fill from "../../components/Fill.js";
import ListCard from "../../components/ListCard.js";
import RatingBadge from "../../components/RatingBadge.js";
import { ratingChoices, ratingWords, spokenRating } from "../../components/ratingWords.js";
import Section from "../../components/Section.js";
import Text from "../../components/Text.js";
import { useActiveProfileIds, useCatalogue } from "../../store/hooks.js";
import { useActions } from "../../store/StoreProvider.js";

export default function ProductFields({ ratings, onChange }) {
  const { t } = useTranslation();
  const { ask } = useActions();
  const activeIds = useActiveProfileIds();
  const all = [...useCatalogue().profiles.values()];
  const [showsAll, setShowsAll] = useState(activeIds.length === 0);
  const shown = all.filter(({ id }) => showsAll || activeIds.includes(id) || ratings[id] !== undefined);

  async function rate({ id, name }) {
    const choices = [{ value: null, label: t("rating.unrated") }, ...ratingChoices(t, id)];
    const chosen = await ask({
      icon: "pencil",
      title: t("override.title", { profile: name }),
      choices,
      current: ratings[id] ?? null,
    });
    if (chosen === undefined) return;
    onChange({
      ratings: Object.fromEntries(
        Object.entries({ ...ratings, [id]: chosen }).filter(([, rating]) => rating !== null),
      ),
    });
  }

  return (
    <Section title={t("ownFood.ratings")} hint={t("ownFood.ratingsHint")}>
      {shown.map((profile) => {
        const rated = { rating: ratings[profile.id] ?? null, deciderId: profile.id };
        return (
          <ListCard
            key={profile.id}
            label={`${profile.name}, ${spokenRating(t, rated)}`}
            onPress={() => rate(profile)}
          >
            <RatingBadge rating={rated.rating} />
            <Fill>
              <Text variant="strong">{profile.name}</Text>
              <Text variant="small" quiet>
                {ratingWords(t, rated)}
              </Text>
            </Fill>
            <Text variant="label" tone="green">
              {t("override.change")}
            </Text>
          </ListCard>
        );
      })}
      {shown.length < all.length && (
        <Button kind="link" title={t("ownFood.allProfiles")} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
