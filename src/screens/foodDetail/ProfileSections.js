import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import RowGroup from "../../components/RowGroup.js";
import Section from "../../components/Section.js";
import { followsAmount, parseGrams } from "../../rules/amounts.js";
import { effectiveRating, severity } from "../../rules/combinedRating.js";
import { isAllergen } from "../../rules/profiles.js";
import { useActiveProfiles, useCatalogue } from "../../store/hooks.js";
import { useApp } from "../../store/StoreProvider.js";
import CompactRating from "./CompactRating.js";
import Flags from "./Flags.js";
import PortionControls from "./PortionControls.js";
import ProfileCard from "./ProfileCard.js";
import useOverrides from "./useOverrides.js";
import ValueTable from "./ValueTable.js";

const CARDS_ON_FIRST_SCREEN = 3;
const VALUE_GROUPS = ["fodmap", "histamine", "other"];

/** The amount that values refer to, and then each active profile, worst first. */
export default function ProfileSections({ food, overallGrams }) {
  const { t } = useTranslation();
  const { nutrients, profiles } = useCatalogue();
  const active = useActiveProfiles();
  const overrides = useOverrides(food);
  const [unit, setUnit] = useState(useApp((state) => state.settings.unit));
  const [typed, setTyped] = useState(null);
  // With many profiles, the cards below the first screen are drawn a moment later.
  const isWhole = useDeferredValue(true, false);

  const tried = typed === null ? {} : parseGrams(typed);
  const grams = tried.grams ?? (unit === "portion" ? food.portionGrams : 100);
  const severityOf = ({ id }) => severity({ rating: effectiveRating(food, id, overrides) });
  const absentAllergens = active.filter((profile) => isAllergen(profile.id) && severityOf(profile) === 0);
  const carded = active
    .filter((profile) => !absentAllergens.includes(profile))
    .sort((a, b) => severityOf(b) - severityOf(a));
  const inactiveOverridden = [...profiles.values()].filter(
    (profile) => overrides?.[profile.id] !== undefined && !active.includes(profile),
  );
  const compactGroup = (title, members) =>
    members.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {members.map((profile) => (
            <CompactRating key={profile.id} food={food} profile={profile} />
          ))}
        </RowGroup>
      </Section>
    );
  const hasTables = !!food.portionGrams && (active.length === 0 || active.some(({ id }) => !isAllergen(id)));

  return (
    <>
      {!!food.portionGrams && (
        <PortionControls
          food={food}
          hasTables={hasTables}
          unit={unit}
          onUnit={setUnit}
          canTry={active.some(({ id }) => followsAmount(food, id))}
          typed={typed}
          tried={tried}
          onType={setTyped}
        />
      )}
      {carded.slice(0, isWhole ? undefined : CARDS_ON_FIRST_SCREEN).map((profile) => (
        <ProfileCard
          key={profile.id}
          food={food}
          profile={profile}
          grams={grams}
          triedGrams={tried.grams}
          overallGrams={overallGrams}
        />
      ))}
      {(isWhole || carded.length < CARDS_ON_FIRST_SCREEN) &&
        compactGroup(t("food.absentAllergens"), absentAllergens)}
      {hasTables &&
        active.length === 0 &&
        VALUE_GROUPS.map((group) => (
          <Section key={group} title={t(`profiles.groups.${group}`)}>
            <Card>
              {group === "histamine" && <Flags rated={food.ratings.histamine} />}
              <ValueTable
                food={food}
                grams={grams}
                nutrients={nutrients.filter(({ profileIds }) => profiles.get(profileIds[0]).group === group)}
              />
            </Card>
          </Section>
        ))}
      {compactGroup(t("food.inactiveOverrides"), inactiveOverridden)}
    </>
  );
}
