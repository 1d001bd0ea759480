import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import Segments from "../../components/Segments.js";
import TabHeader from "../../components/TabHeader.js";
import { createAdditiveSearch, createNameSearch } from "../../rules/search/lists.js";
import { space } from "../../theme/tokens.js";
import AdditiveRow from "./AdditiveRow.js";
import MedicineRow from "./MedicineRow.js";
import ReferenceList from "./ReferenceList.js";

const LISTS = {
  additives: {
    createSearch: createAdditiveSearch,
    renderItem: ({ item }) => <AdditiveRow additive={item} />,
  },
  medicines: { createSearch: createNameSearch, renderItem: ({ item }) => <MedicineRow medicine={item} /> },
};

export default function AdditivesScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState("additives");
  return (
    <Page>
      <TabHeader eyebrow={t("additives.eyebrow")} title={t("additives.title")} />
      <View style={styles.switcher}>
        <Segments
          label={t("additives.list")}
          values={Object.keys(LISTS)}
          wording="additives.lists"
          value={list}
          onChange={setList}
        />
      </View>
      <ReferenceList
        key={list}
        name={list}
        {...LISTS[list]}
        notice={list === "medicines" && <Notice>{t("medicines.notice")}</Notice>}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ switcher: { paddingHorizontal: space.md, paddingBottom: space.sm } });
