import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import Page from "../../components/Page.js";
import ProfileChoices from "../../components/ProfileChoices.js";
import ScrollBody from "../../components/ScrollBody.js";
import TabHeader from "../../components/TabHeader.js";
import Text from "../../components/Text.js";
import { useActiveProfileIds } from "../../store/hooks.js";
import { useActions } from "../../store/StoreProvider.js";

export default function ProfilesScreen({ navigation }) {
  const { t } = useTranslation();
  const { toggleProfile } = useActions();
  const activeIds = useActiveProfileIds();
  const read = useCallback(
    ({ articleId }) => navigation.navigate("Article", { id: articleId }),
    [navigation],
  );
  return (
    <Page>
      <TabHeader eyebrow={t("profiles.active", { count: activeIds.length })} title={t("profiles.title")} />
      <ScrollBody>
        <Text quiet>{t("profiles.intro")}</Text>
        <ProfileChoices activeIds={activeIds} onToggle={toggleProfile} onRead={read} />
      </ScrollBody>
    </Page>
  );
}
