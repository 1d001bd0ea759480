import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { ratingChoices } from "../../components/ratingWords.js";
import RoundButton from "../../components/RoundButton.js";
import Row from "../../components/Row.js";
import { effectiveRating, needsConfirmation } from "../../rules/combinedRating.js";
import { useActions } from "../../store/StoreProvider.js";
import { space } from "../../theme/tokens.js";
import useOverrides from "./useOverrides.js";

export default function OverrideControls({ food, profile, isCompact }) {
  const { t } = useTranslation();
  const { ask, setOverride } = useActions();
  const overrides = useOverrides(food);
  const names = { profile: profile.name };

  const confirmLowering = () =>
    ask({
      icon: "shieldAlert",
      tone: "red",
      title: t("override.lower.title", names),
      body: t("override.lower.body", names),
      answers: [{ title: t("override.lower.confirm"), kind: "danger", value: true }],
    });

  async function change() {
    const current = effectiveRating(food, profile.id, overrides);
    const chosen = await ask({
      icon: "pencil",
      title: t("override.title", names),
      body: t("override.body", names),
      choices: ratingChoices(t, profile.id),
      current,
    });
    if (
      chosen === undefined ||
      (needsConfirmation(profile.id, current, chosen) && !(await confirmLowering()))
    )
      return;
    await setOverride(food.id, profile.id, chosen);
  }

  if (isCompact)
    return <RoundButton isBare icon="pencil" label={t("override.changeSpoken", names)} onPress={change} />;
  return (
    <Row wraps gap={space.md}>
      {overrides?.[profile.id] !== undefined && (
        <Button
          kind="link"
          icon="undo2"
          title={t("override.reset")}
          label={t("override.resetSpoken", names)}
          onPress={() => setOverride(food.id, profile.id, null)}
        />
      )}
      <Button
        kind="link"
        icon="pencil"
        title={t("override.change")}
        label={t("override.changeSpoken", names)}
        onPress={change}
      />
    </Row>
  );
}
