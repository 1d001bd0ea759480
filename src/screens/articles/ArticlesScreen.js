import { useTranslation } from "react-i18next";
import GroupRow from "../../components/GroupRow.js";
import Loading from "../../components/Loading.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import ScrollBody from "../../components/ScrollBody.js";
import Section from "../../components/Section.js";
import TabHeader from "../../components/TabHeader.js";
import { useCollection } from "../../store/hooks.js";
import BlogRow from "./BlogRow.js";

export default function ArticlesScreen({ navigation }) {
  const { t } = useTranslation();
  const articles = useCollection("articles");
  const topics = [...new Set(articles?.map(({ topic }) => topic))];
  return (
    <Page>
      <TabHeader eyebrow={t("articles.eyebrow")} title={t("articles.title")} />
      <ScrollBody>
        <BlogRow />
        {!articles && <Loading />}
        {topics.map((topic) => (
          <Section key={topic} title={topic}>
            <RowGroup>
              {articles
                .filter((article) => article.topic === topic)
                .map(({ id, title, summary }) => (
                  <GroupRow
                    key={id}
                    icon="bookOpen"
                    title={title}
                    description={summary}
                    onPress={() => navigation.navigate("Article", { id })}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollBody>
    </Page>
  );
}
