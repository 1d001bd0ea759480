import { View } from "react-native";
import Synonyms from "./Synonyms.js";
import Text from "./Text.js";

export default function Title({ eyebrow, title, synonyms = [], style }) {
  return (
    <View style={style}>
      <Text variant="eyebrow" tone="brown">
        {eyebrow}
      </Text>
      <Text variant="title" level={1}>
        {title}
      </Text>
      {synonyms.length > 0 && <Synonyms names={synonyms} />}
    </View>
  );
}
