import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice.js";
import Section from "../../components/Section.js";
import TextSection from "../../components/TextSection.js";
import Title from "../../components/Title.js";
import ProfileTags from "./ProfileTags.js";
import useOwnProfilesFirst from "./useOwnProfilesFirst.js";

export default function MedicineDetails({ medicine }) {
  const { t } = useTranslation();
  const profiles = useOwnProfilesFirst(medicine.profileIds.map((profileId) => ({ profileId })));
  return (
    <>
      <Title eyebrow={t("medicines.eyebrow")} title={medicine.substance} synonyms={medicine.synonyms} />
      <Notice>{t("medicines.notice")}</Notice>
      <TextSection title={medicine.reason} text={medicine.comment} />
      <Section title={t("additives.affected")}>
        <ProfileTags profiles={profiles} />
      </Section>
      <TextSection title={t("medicines.usedFor")} text={medicine.usedFor} />
      <TextSection
        title={t("medicines.evidence")}
        text={t(`medicines.strengths.${medicine.strength}`)}
        footnotes={medicine.sources}
      />
    </>
  );
}
