import { StyleSheet } from "react-native";
import { MOST_GRAMS } from "../rules/amounts.js";
import Input from "./Input.js";
import Text from "./Text.js";

export const gramsProblem = (t, problem) => problem && t(`amount.problems.${problem}`, { most: MOST_GRAMS });

export default function GramsInput(props) {
  return <Input inputMode="decimal" after={<Text quiet>g</Text>} style={styles.box} {...props} />;
}

const styles = StyleSheet.create({ box: { width: 128, paddingLeft: 10, paddingRight: 10, gap: 4 } });
