import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import FieldError from "../../components/FieldError.js";
import Fill from "../../components/Fill.js";
import Footer from "../../components/Footer.js";
import Input from "../../components/Input.js";
import Section from "../../components/Section.js";
import Segments from "../../components/Segments.js";
import StackPage from "../../components/StackPage.js";
import useLeaveGuard from "../../components/useLeaveGuard.js";
import { draftOf, NAME_LIMIT, readDraft } from "../../rules/ownFoodDraft.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import ProductFields from "./ProductFields.js";
import RecipeFields from "./RecipeFields.js";

const KINDS = ["recipe", "product"];

export default function OwnFoodScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { ask, deleteOwnFood, newOwnFoodId, saveOwnFood, showToast } = useActions();
  const isNew = !params.foodId;
  const stored = useApp((state) => state.foodsById.get(params.foodId)?.definition);
  // Chosen once, so that a double tap on Save cannot add the food twice.
  const [foodId] = useState(() => params.foodId ?? newOwnFoodId());
  const [initial] = useState(() => draftOf(stored ?? { name: params.name }));
  const [draft, setDraft] = useState(initial);
  const [stage, setStage] = useState("editing");
  const { definition, problems: found = {} } = readDraft(draft);
  const problems = stage === "refused" ? found : {};
  const update = (fields) => setDraft((current) => ({ ...current, ...fields }));
  useLeaveGuard(draft !== initial && stage !== "saved" && (isNew || !!stored), t("ownFood.leave"));

  // Leaves only after the guard above has let go.
  useEffect(() => {
    if (stage !== "saved") return;
    if (isNew) navigation.replace("Food", { foodId });
    else navigation.goBack();
  }, [stage, isNew, foodId, navigation]);

  async function save() {
    if (!definition) {
      setStage("refused");
      showToast(t("ownFood.incomplete"), { isError: true });
    } else if (await saveOwnFood(foodId, definition)) setStage("saved");
  }

  async function remove() {
    const answers = [{ title: t("common.delete"), kind: "danger", value: true }];
    const isSure = await ask({
      icon: "trash2",
      tone: "red",
      title: t("ownFood.delete.title", { name: initial.name }),
      body: t("ownFood.delete.body"),
      answers,
    });
    if (isSure && (await deleteOwnFood(foodId))) showToast(t("ownFood.delete.done"));
  }

  return (
    <StackPage
      title={t(isNew ? "ownFood.add" : "ownFood.edit")}
      footer={
        <Footer>
          <Fill>
            <Button title={t("ownFood.save")} onPress={save} />
          </Fill>
        </Footer>
      }
    >
      {isNew && (
        <Segments
          label={t("ownFood.kind")}
          values={KINDS}
          wording="ownFood.kinds"
          value={draft.kind}
          onChange={(kind) => update({ kind, search: "" })}
        />
      )}
      <Section title={t("ownFood.name")}>
        <Input
          label={t("ownFood.name")}
          placeholder={t(`ownFood.namePlaceholder.${draft.kind}`)}
          value={draft.name}
          onChangeText={(name) => update({ name })}
          isInvalid={!!problems.name}
        />
        <FieldError>
          {problems.name && t(`ownFood.problems.${problems.name}`, { limit: NAME_LIMIT })}
        </FieldError>
      </Section>
      {draft.kind === "recipe" ? (
        <RecipeFields draft={draft} problems={problems} onChange={update} />
      ) : (
        <ProductFields ratings={draft.ratings} onChange={update} />
      )}
      {!isNew && <Button kind="outline" icon="trash2" title={t("ownFood.delete.action")} onPress={remove} />}
    </StackPage>
  );
}
