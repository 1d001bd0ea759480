import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Placeholder from "../../components/Placeholder.js";
import ScrollBody from "../../components/ScrollBody.js";

export default function NeedsProfile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <Placeholder
        icon="slidersHorizontal"
        title={t("label.needsProfile.title")}
        body={t("label.needsProfile.body")}
      >
        <Button title={t("profiles.choose")} onPress={() => navigation.navigate("Profiles")} />
      </Placeholder>
    </ScrollBody>
  );
}
