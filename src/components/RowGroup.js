import { Children, Fragment } from "react";
import { View } from "react-native";
import { themed } from "../theme/ThemeProvider.js";
import Card from "./Card.js";

export default function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  group: { padding: 0, gap: 0, overflow: "hidden" },
  rule: { height: 1, marginLeft: 70, backgroundColor: palette.divider },
}));
