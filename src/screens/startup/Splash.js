import Loading from "../../components/Loading.js";
import Mark from "../../components/Mark.js";
import Fill from "../../components/Fill.js";
import { themed } from "../../theme/ThemeProvider.js";

export default function Splash() {
  const styles = useStyles();
  return (
    <Fill style={styles.page}>
      <Mark size={96} />
      <Loading />
    </Fill>
  );
}

const useStyles = themed((palette) => ({
  page: { alignItems: "center", justifyContent: "center", backgroundColor: palette.page },
}));
