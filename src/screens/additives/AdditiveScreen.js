import { useTranslation } from "react-i18next";
import EntryPage from "../../components/EntryPage.js";
import TextSection from "../../components/TextSection.js";
import Title from "../../components/Title.js";
import AffectedProfiles from "./AffectedProfiles.js";

export default function AdditiveScreen({ route }) {
  const { t } = useTranslation();
  return (
    <EntryPage collection="additives" id={route.params.id}>
      {(additive) => (
        <>
          <Title
            eyebrow={additive.purpose}
            title={`${additive.eNumber} ${additive.name}`}
            synonyms={additive.synonyms}
          />
          <AffectedProfiles ratings={additive.ratings} />
          <TextSection title={t("additives.comment")} text={additive.comment} />
          <TextSection title={t("additives.foundIn")} text={additive.foundIn} />
        </>
      )}
    </EntryPage>
  );
}
