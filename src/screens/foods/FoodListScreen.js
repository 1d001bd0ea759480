import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import FoodRow from "../../components/FoodRow.js";
import LongList from "../../components/LongList.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import ResultCount from "../../components/ResultCount.js";
import RoundButton from "../../components/RoundButton.js";
import Row from "../../components/Row.js";
import SearchBox from "../../components/SearchBox.js";
import TabHeader from "../../components/TabHeader.js";
import useSearch from "../../components/useSearch.js";
import { arrangeFoods } from "../../rules/foodList.js";
import { createNameSearch } from "../../rules/search/lists.js";
import { useActiveProfiles } from "../../store/hooks.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import { space } from "../../theme/tokens.js";
import HideSwitch from "./HideSwitch.js";
import listAsText from "./listAsText.js";
import NoFoods from "./NoFoods.js";
import ShelfChips from "./ShelfChips.js";
import useKeyValues from "./useKeyValues.js";

export default function FoodListScreen({ navigation }) {
  const { t } = useTranslation();
  const { shareText } = useActions();
  const settings = useApp((state) => state.settings);
  const marks = useApp((state) => state.marks);
  const allFoods = useApp((state) => state.foods);
  const profiles = useActiveProfiles();
  const valuesOf = useKeyValues();
  const { text, setText, query, results } = useSearch(allFoods, createNameSearch);
  const [shelf, setShelf] = useState("all");
  const [order, setOrder] = useState("name");

  const { foods, hiddenCount, hiddenBestMatch } = useMemo(
    () => arrangeFoods(results.items, { shelf, bestFirst: order === "best", settings, marks }),
    [results, shelf, order, settings, marks],
  );
  const open = useCallback((food) => navigation.navigate("Food", { foodId: food.id }), [navigation]);
  const renderFood = useCallback(
    ({ item }) => (
      <FoodRow
        isInset
        food={item}
        values={valuesOf(item)}
        alias={results.aliases?.get(item)}
        onPress={open}
      />
    ),
    [open, results, valuesOf],
  );
  const addOwnFood = () => navigation.navigate("OwnFood", { name: foods.length === 0 ? query : "" });
  function clearFilters() {
    setText("");
    setShelf("all");
  }

  const counts = [
    t("foods.count", { count: foods.length }),
    settings.hideUnsuitable && t("foods.hidden", { count: hiddenCount }),
  ];
  return (
    <Page>
      <TabHeader
        eyebrow={t("foods.eyebrow", { count: profiles.length, name: profiles[0]?.name })}
        title={t("foods.title")}
      >
        <RoundButton
          icon="share2"
          label={t("foods.share.action")}
          disabled={foods.length === 0}
          onPress={() => shareText(t("foods.share.title"), listAsText(t, foods, profiles, marks.overrides))}
        />
        <RoundButton icon="plus" label={t("ownFood.add")} onPress={addOwnFood} />
      </TabHeader>
      <Row style={styles.inset}>
        <SearchBox label={t("foods.search")} value={text} onChangeText={setText} style={styles.search} />
        <Button
          kind="outline"
          icon="arrowUpDown"
          title={t(`foods.order.${order}.short`)}
          label={t(`foods.order.${order}.spoken`)}
          onPress={() => setOrder(order === "name" ? "best" : "name")}
          style={styles.order}
        />
      </Row>
      <LongList
        data={foods}
        renderItem={renderFood}
        filterKey={`${shelf} ${order} ${query}`}
        ListHeaderComponent={
          <>
            <ShelfChips shelf={shelf} onChange={setShelf} />
            <View style={styles.inset}>
              <Row wraps spread gap={0}>
                <ResultCount>{counts.filter(Boolean).join(" · ")}</ResultCount>
                <HideSwitch />
              </Row>
              {profiles.length === 0 && <Notice tone="brown">{t(`foods.rawData.${settings.unit}`)}</Notice>}
              {query !== "" && foods.length > 0 && hiddenBestMatch && (
                <Notice icon="eyeOff">{t("foods.bestMatchHidden", { name: hiddenBestMatch.name })}</Notice>
              )}
              {results.isApproximate && <Notice>{t("common.closestNames")}</Notice>}
            </View>
          </>
        }
        ListEmptyComponent={
          <NoFoods
            shelf={shelf}
            query={query}
            hiddenCount={hiddenCount}
            hasMatches={results.items.length > 0}
            onClear={clearFilters}
            onAdd={addOwnFood}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md, paddingBottom: space.xs, rowGap: space.xs },
  search: { flex: 1 },
  order: { minWidth: 84, paddingHorizontal: 10, gap: 6 },
});
