import { useTranslation } from "react-i18next";
import EntryPage from "../../components/EntryPage.js";
import Text from "../../components/Text.js";
import Title from "../../components/Title.js";
import ArticleBody from "./ArticleBody.js";

export default function ArticleScreen({ route }) {
  const { t } = useTranslation();
  return (
    <EntryPage collection="articles" id={route.params.id}>
      {({ topic, title, body, updatedIn }) => (
        <>
          <Title eyebrow={topic} title={title} />
          <Text variant="small" quiet>
            {t("articles.updatedIn", { version: updatedIn })}
          </Text>
          <ArticleBody markdown={body} />
        </>
      )}
    </EntryPage>
  );
}
