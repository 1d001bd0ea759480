import { UNITS } from "../rules/settings.js";
import Segments from "./Segments.js";

export default function UnitSwitch(props) {
  return <Segments values={UNITS} wording="units" {...props} />;
}
