import { Image } from "react-native";
import mark from "../../assets/mark.png";

export default function Mark({ size }) {
  return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}
