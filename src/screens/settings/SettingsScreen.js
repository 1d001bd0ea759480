import { useTranslation } from "react-i18next";
import GroupRow from "../../components/GroupRow.js";
import RowGroup from "../../components/RowGroup.js";
import Section from "../../components/Section.js";
import Segments from "../../components/Segments.js";
import StackPage from "../../components/StackPage.js";
import UnitSwitch from "../../components/UnitSwitch.js";
import { APPEARANCES, HIDE_THRESHOLDS } from "../../rules/settings.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import YourData from "./YourData.js";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { ask, saveSettings } = useActions();
  const settings = useApp((state) => state.settings);

  async function chooseThreshold() {
    const choices = HIDE_THRESHOLDS.map((value) => ({ value, label: t(`settings.thresholds.${value}`) }));
    const hideThreshold = await ask({
      icon: "eyeOff",
      title: t("settings.threshold"),
      body: t("settings.thresholdBody"),
      choices,
      current: settings.hideThreshold,
    });
    if (hideThreshold) await saveSettings({ hideThreshold });
  }

  return (
    <StackPage title={t("settings.title")}>
      <Section title={t("settings.unit")}>
        <UnitSwitch value={settings.unit} onChange={(unit) => saveSettings({ unit })} />
      </Section>
      <Section title={t("settings.appearance")}>
        <Segments
          values={APPEARANCES}
          wording="settings.appearances"
          value={settings.appearance}
          onChange={(appearance) => saveSettings({ appearance })}
        />
      </Section>
      <Section title={t("settings.foodList")}>
        <RowGroup>
          <GroupRow
            icon="eyeOff"
            title={t("settings.threshold")}
            description={t(`settings.thresholds.${settings.hideThreshold}`)}
            onPress={chooseThreshold}
          />
        </RowGroup>
      </Section>
      <YourData />
      <RowGroup>
        <GroupRow
          icon="info"
          title={t("about.title")}
          description={t("about.summary")}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
    </StackPage>
  );
}
