import { useTranslation } from "react-i18next";
import GroupRow from "../../components/GroupRow.js";
import RowGroup from "../../components/RowGroup.js";
import Section from "../../components/Section.js";
import useImportBackup, { countsInWords } from "../../components/useImportBackup.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import ImportProgress from "./ImportProgress.js";

export default function YourData() {
  const { t } = useTranslation();
  const { ask, deleteAll, exportBackup, undo } = useActions();
  const importBackup = useImportBackup();
  const progress = useApp((state) => state.task?.progress);
  const undoable = useApp((state) => state.undoable?.name);

  const confirmDeletion = ({ notes, overrides }) =>
    ask({
      icon: "trash2",
      tone: "red",
      title: t("backup.deleteAll.question"),
      body: t("backup.deleteAll.effect", { here: countsInWords(t, { notes, overrides }) }),
      answers: [{ value: true, kind: "danger", title: t("common.delete") }],
    });

  return (
    <Section title={t("backup.title")}>
      {progress !== undefined && <ImportProgress progress={progress} />}
      <RowGroup>
        {undoable && (
          <GroupRow
            icon="undo2"
            tone="green"
            title={t(`backup.undo.${undoable}`)}
            description={t("backup.undo.description")}
            onPress={undo}
          />
        )}
        <GroupRow
          icon="upload"
          title={t("backup.export.action")}
          description={t("backup.export.description")}
          onPress={exportBackup}
        />
        <GroupRow
          icon="download"
          title={t("backup.import.action")}
          description={t("backup.import.description")}
          onPress={importBackup}
        />
        <GroupRow
          icon="trash2"
          tone="red"
          title={t("backup.deleteAll.action")}
          onPress={() => deleteAll(confirmDeletion)}
        />
      </RowGroup>
    </Section>
  );
}
