import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Loading from "../../components/Loading.js";
import LongList from "../../components/LongList.js";
import Notice from "../../components/Notice.js";
import Placeholder from "../../components/Placeholder.js";
import ResultCount from "../../components/ResultCount.js";
import SearchBox from "../../components/SearchBox.js";
import useSearch from "../../components/useSearch.js";
import { useCollection } from "../../store/hooks.js";
import { space } from "../../theme/tokens.js";

const NOT_LOADED = [];

/** `name` is both the collection to load and the i18n key of its wording. */
export default function ReferenceList({ name, createSearch, renderItem, notice }) {
  const { t } = useTranslation();
  const items = useCollection(name) ?? NOT_LOADED;
  const { text, setText, query, results } = useSearch(items, createSearch);
  if (items === NOT_LOADED) return <Loading />;
  return (
    <>
      <SearchBox
        label={t(`${name}.search`)}
        placeholder={t(`${name}.placeholder`)}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <LongList
        data={results.items}
        renderItem={renderItem}
        filterKey={query}
        ListHeaderComponent={
          <View style={styles.header}>
            {notice}
            {results.isApproximate && <Notice>{t("common.closestNames")}</Notice>}
            <ResultCount>{t(`${name}.count`, { count: results.items.length })}</ResultCount>
          </View>
        }
        ListEmptyComponent={
          <Placeholder icon="search" title={t(`${name}.empty.title`)} body={t(`${name}.empty.body`)} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginBottom: space.xs },
  header: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm, gap: space.sm },
});
