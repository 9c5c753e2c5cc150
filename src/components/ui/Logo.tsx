import { Image } from "react-native";

import logo from "../../../assets/images/splash-icon.png";

export function Logo({ size }: { size: number }) {
  return <Image aria-hidden source={logo} style={{ width: size, height: size }} />;
}
