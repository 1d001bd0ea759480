import Markdown, { MarkdownIt } from "react-native-markdown-display";
import Text from "../../components/Text.js";
import { themed } from "../../theme/ThemeProvider.js";
import { fonts, space } from "../../theme/tokens.js";

// The default typographer would turn the "(c)" of a citation into ©.
const PARSER = MarkdownIt({ typographer: false });

const textOf = (node) => (node.children.length > 0 ? node.children.map(textOf).join("") : node.content);

// The library's own headings have no heading role.
const RULES = {
  heading2: (node, children, parents, styles) => (
    <Text key={node.key} variant="headline" level={2} style={styles.headingGap}>
      {textOf(node)}
    </Text>
  ),
  heading3: (node, children, parents, styles) => (
    <Text key={node.key} variant="heading" level={3} style={styles.headingGap}>
      {textOf(node)}
    </Text>
  ),
};

export default function ArticleBody({ markdown }) {
  const styles = useStyles();
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={styles}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themed((palette) => ({
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26, color: palette.text },
  paragraph: { marginTop: 0, marginBottom: 14 },
  strong: { fontFamily: fonts.strong, fontWeight: "normal" },
  headingGap: { marginTop: space.md, marginBottom: space.sm },
  list_item: { marginBottom: space.sm },
  bullet_list_icon: { marginLeft: space.xs, color: palette.brown.ink },
  ordered_list_icon: { marginLeft: 0, fontFamily: fonts.strong, color: palette.brown.ink },
}));
