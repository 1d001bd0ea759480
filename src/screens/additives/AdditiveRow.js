import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ReferenceRow from "./ReferenceRow.js";

export default function AdditiveRow({ additive: { id, eNumber, name, ratings } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = ratings.length === 0 ? t("additives.affectsNone") : undefined;
  return (
    <ReferenceRow
      code={eNumber}
      title={name}
      detail={detail}
      affected={ratings}
      onPress={() => navigation.navigate("Additive", { id })}
    />
  );
}
