import { useState } from "react";
import { useTranslation } from "react-i18next";
import Loading from "../../components/Loading.js";
import Page from "../../components/Page.js";
import TabHeader from "../../components/TabHeader.js";
import { useActiveProfileIds, useCollection } from "../../store/hooks.js";
import LabelForm from "./LabelForm.js";
import LabelResult from "./LabelResult.js";
import NeedsProfile from "./NeedsProfile.js";

export default function LabelScreen() {
  const { t } = useTranslation();
  const lexicon = useCollection("lexicon");
  const hasProfile = useActiveProfileIds().length > 0;
  const [text, setText] = useState("");
  const [isChecked, setChecked] = useState(false);

  function startOver(nextText) {
    setText(nextText);
    setChecked(false);
  }

  function body() {
    if (!hasProfile) return <NeedsProfile />;
    if (!isChecked) return <LabelForm text={text} onChange={setText} onCheck={() => setChecked(true)} />;
    return lexicon ? <LabelResult text={text} lexicon={lexicon} onStartOver={startOver} /> : <Loading />;
  }

  return (
    <Page>
      <TabHeader eyebrow={t("label.eyebrow")} title={t("label.title")} />
      {body()}
    </Page>
  );
}
