import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Loading from "../../components/Loading.js";
import RoundButton from "../../components/RoundButton.js";
import StackPage from "../../components/StackPage.js";
import Title from "../../components/Title.js";
import { overallAmount } from "../../rules/amounts.js";
import { encyclopediaUrl } from "../../rules/links.js";
import { useActiveProfileIds, useCatalogue, useLoaded } from "../../store/hooks.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import FoodVerdict from "./FoodVerdict.js";
import Ingredients from "./Ingredients.js";
import NoteEditor from "./NoteEditor.js";
import ProfileSections from "./ProfileSections.js";
import Swaps from "./Swaps.js";
import useOverrides from "./useOverrides.js";

export default function FoodScreen({ navigation, route }) {
  const { foodId } = route.params;
  const { t } = useTranslation();
  const { categories } = useCatalogue();
  const { loadFoodDetails, loadNote, openLink, setStarred } = useActions();
  const listed = useApp((state) => state.foodsById.get(foodId));
  const isStarred = useApp((state) => state.marks.starredIds.has(foodId));
  const overrides = useOverrides({ id: foodId });
  const profileIds = useActiveProfileIds();
  const [newNote, setNewNote] = useState();
  const loaded = useLoaded(
    useCallback(
      () => Promise.all([loadFoodDetails([foodId]), loadNote(foodId)]),
      [foodId, loadFoodDetails, loadNote],
    ),
  );

  // An own food that is deleted takes its page with it.
  useEffect(() => {
    if (!listed) navigation.popToTop();
  }, [listed, navigation]);
  if (!listed) return null;

  const [details, storedNote] = loaded ?? [];
  const note = newNote ?? storedNote;
  const food = details && { ...listed, ...(listed.details ?? details.get(foodId)) };
  const overallGrams = food && overallAmount(food, profileIds, overrides);
  const actions = (
    <>
      {listed.definition && (
        <RoundButton
          icon="pencil"
          label={t("ownFood.edit")}
          onPress={() => navigation.navigate("OwnFood", { foodId })}
        />
      )}
      <RoundButton
        icon="star"
        label={t("food.star")}
        isOn={isStarred}
        isFilled={isStarred}
        onPress={() => setStarred(foodId, !isStarred)}
      />
    </>
  );
  return (
    <StackPage actions={actions}>
      <Title
        eyebrow={categories.get(listed.categoryId).name}
        title={listed.name}
        synonyms={listed.synonyms}
      />
      {food ? (
        <>
          <FoodVerdict food={food} note={note} overallGrams={overallGrams} />
          <ProfileSections food={food} overallGrams={overallGrams} />
          <Swaps food={listed} />
          <Ingredients food={food} />
          <NoteEditor foodId={foodId} saved={note} onSaved={setNewNote} />
          {!listed.definition && (
            <Button
              kind="soft"
              icon="externalLink"
              title={t("food.encyclopedia")}
              onPress={() => openLink(encyclopediaUrl(food))}
            />
          )}
        </>
      ) : (
        <Loading />
      )}
    </StackPage>
  );
}
