import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { GLYPHS } from "@/generated/glyphs";
import type { Platform } from "@/types/platform";

export function PlatformGlyph({
  platform,
  size = 32,
}: {
  platform: Platform;
  size?: 32 | 40 | 64;
}) {
  const glyph = GLYPHS[platform.id];
  const { background, foreground } = platform.glyph;
  return (
    <View
      aria-hidden
      // The edge keeps a black tile visible on the dark page.
      className="items-center justify-center border-line dark:border"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: background }}
    >
      <Svg width={size * 0.55} height={size * 0.55} viewBox={glyph?.viewBox}>
        <Path d={glyph?.path} fill={foreground} />
      </Svg>
    </View>
  );
}
