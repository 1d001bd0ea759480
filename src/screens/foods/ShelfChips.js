import { memo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { OWN_CATEGORY_ID } from "../../rules/ownFoods.js";
import { useCatalogue } from "../../store/hooks.js";
import { useApp } from "../../store/StoreProvider.js";
import { space } from "../../theme/tokens.js";
import ShelfChip from "./ShelfChip.js";

export default memo(function ShelfChips({ shelf, onChange }) {
  const { t } = useTranslation();
  const { categories } = useCatalogue();
  const hasOwnFoods = useApp(({ foods, catalogue }) => foods.length > catalogue.foods.length);
  const shelves = [
    ...["all", "starred", "annotated"].map((id) => ({ id, name: t(`foods.shelves.${id}`) })),
    ...[...categories.values()].filter(({ id }) => id !== OWN_CATEGORY_ID || hasOwnFoods || id === shelf),
  ];
  return (
    <FlatList
      horizontal
      data={shelves}
      initialNumToRender={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
      renderItem={({ item }) => (
        <ShelfChip id={item.id} name={item.name} isChosen={item.id === shelf} onChoose={onChange} />
      )}
    />
  );
});

const styles = StyleSheet.create({ line: { paddingHorizontal: space.md - 3 } });
