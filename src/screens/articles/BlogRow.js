import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import GroupRow from "../../components/GroupRow.js";
import RowGroup from "../../components/RowGroup.js";
import { useActions, useApp } from "../../store/StoreProvider.js";

export default function BlogRow() {
  const { t } = useTranslation();
  const { openLink } = useActions();
  const blog = useApp((state) => state.app.blog);
  const [isOffline, setOffline] = useState(false);
  const open = async () => setOffline(!(await openLink(blog.url)));
  return (
    <RowGroup>
      <GroupRow
        icon="globe"
        tone="green"
        endIcon="externalLink"
        title={t("articles.blog.title")}
        description={t(isOffline ? "articles.blog.offline" : "articles.blog.by", { name: blog.name })}
        disabled={isOffline}
        onPress={open}
      />
      {isOffline && <Button kind="link" title={t("common.tryAgain")} onPress={open} />}
    </RowGroup>
  );
}
