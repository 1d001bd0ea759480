import Card from "./Card.js";
import Section from "./Section.js";
import Text from "./Text.js";

export default function TextSection({ title, text, footnotes = [] }) {
  return (
    <Section title={title}>
      <Card>
        <Text>{text}</Text>
        {footnotes.map((footnote) => (
          <Text key={footnote} variant="small" quiet selectable>
            {footnote}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
