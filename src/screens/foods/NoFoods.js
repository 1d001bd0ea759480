import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Placeholder from "../../components/Placeholder.js";
import { useActions } from "../../store/StoreProvider.js";

export default function NoFoods({ shelf, query, hiddenCount, hasMatches, onClear, onAdd }) {
  const { t } = useTranslation();
  const { saveSettings } = useActions();
  const isAllHidden = hiddenCount > 0;
  const hint = query
    ? t(hasMatches ? "foods.empty.elsewhere" : "foods.empty.search")
    : t([`foods.empty.${shelf}`, "foods.empty.own"]);
  return (
    <Placeholder
      icon={isAllHidden ? "eyeOff" : "search"}
      title={t("foods.empty.title")}
      body={isAllHidden ? t("foods.empty.hidden", { count: hiddenCount }) : hint}
    >
      {isAllHidden && (
        <Button title={t("foods.empty.showHidden")} onPress={() => saveSettings({ hideUnsuitable: false })} />
      )}
      <Button kind={isAllHidden ? "outline" : "main"} title={t("foods.empty.clear")} onPress={onClear} />
      {!hasMatches && <Button kind="soft" icon="plus" title={t("foods.empty.add")} onPress={onAdd} />}
    </Placeholder>
  );
}
