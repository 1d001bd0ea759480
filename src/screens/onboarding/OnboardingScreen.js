import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import Footer from "../../components/Footer.js";
import Mark from "../../components/Mark.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import ProfileChoices from "../../components/ProfileChoices.js";
import Row from "../../components/Row.js";
import ScrollBody from "../../components/ScrollBody.js";
import Section from "../../components/Section.js";
import Text from "../../components/Text.js";
import Title from "../../components/Title.js";
import UnitSwitch from "../../components/UnitSwitch.js";
import useImportBackup from "../../components/useImportBackup.js";
import { DEFAULT_SETTINGS, toggled } from "../../rules/settings.js";
import { useActions } from "../../store/StoreProvider.js";
import { space } from "../../theme/tokens.js";

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { saveSettings } = useActions();
  const importBackup = useImportBackup();
  const [chosenIds, setChosenIds] = useState([]);
  const [unit, setUnit] = useState(DEFAULT_SETTINGS.unit);
  const toggle = useCallback((id) => setChosenIds((ids) => toggled(ids, id)), []);
  const finish = (activeProfileIds) => saveSettings({ activeProfileIds, unit, onboarded: true });

  return (
    <Page>
      <ScrollBody>
        <Row gap={space.md} style={styles.welcome}>
          <Title eyebrow={t("onboarding.eyebrow")} title={t("onboarding.title")} style={styles.wide} />
          <Mark size={64} />
        </Row>
        <Text quiet>{t("onboarding.intro")}</Text>
        <Notice>{t("common.medicalNotice")}</Notice>
        <Button
          kind="link"
          icon="download"
          title={t("onboarding.restore")}
          onPress={importBackup}
          style={styles.restore}
        />
        <Section title={t("settings.unit")}>
          <UnitSwitch value={unit} onChange={setUnit} />
        </Section>
        <ProfileChoices activeIds={chosenIds} onToggle={toggle} />
      </ScrollBody>
      <Footer>
        <Button kind="outline" title={t("onboarding.skip")} onPress={() => finish([])} style={styles.skip} />
        <Button title={t("onboarding.done")} onPress={() => finish(chosenIds)} style={styles.wide} />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { marginTop: space.md },
  restore: { alignSelf: "flex-start", marginVertical: -space.sm },
  skip: { minWidth: 104 },
  wide: { flex: 1 },
});
