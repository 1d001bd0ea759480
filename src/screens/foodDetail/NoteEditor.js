import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import FieldError from "../../components/FieldError.js";
import Input from "../../components/Input.js";
import Row from "../../components/Row.js";
import Section from "../../components/Section.js";
import Text from "../../components/Text.js";
import useLeaveGuard from "../../components/useLeaveGuard.js";
import { NOTE_LIMIT, noteLength } from "../../rules/notes.js";
import { useActions } from "../../store/StoreProvider.js";

export default function NoteEditor({ foodId, saved, onSaved }) {
  const { t } = useTranslation();
  const { saveNote, showToast } = useActions();
  const [draft, setDraft] = useState(saved);
  const text = draft.trim();
  const length = noteLength(text);
  const excess = length - NOTE_LIMIT;
  useLeaveGuard(text !== saved, t("note.leave"));

  async function save() {
    if (!(await saveNote(foodId, text))) return;
    onSaved(text);
    showToast(t(text === "" ? "note.deleted" : "note.saved"));
  }

  return (
    <Section title={t("note.title")}>
      <Input
        multiline
        label={t("note.title")}
        placeholder={t("note.placeholder")}
        value={draft}
        onChangeText={setDraft}
        isInvalid={excess > 0}
      />
      <FieldError>{excess > 0 && t("note.tooLong", { count: excess, limit: NOTE_LIMIT })}</FieldError>
      <Row wraps spread>
        <Text variant="small" quiet>
          {t("note.count", { length, limit: NOTE_LIMIT })}
        </Text>
        <Button title={t("note.save")} disabled={text === saved || excess > 0} onPress={save} />
      </Row>
    </Section>
  );
}
