import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { StateView } from "@/components/placeholders/StateView";
import { PlatformGlyph } from "@/components/platforms/PlatformGlyph";
import { playChoiceHaptic, Text, Touchable } from "@/components/ui";
import { LayoutGridIcon } from "@/components/ui/icons";
import { useEnabledPlatforms } from "@/hooks/useEnabledPlatforms";

export function PlatformGrid() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const platforms = useEnabledPlatforms();

  if (platforms.length === 0) {
    return (
      <StateView
        icon={LayoutGridIcon}
        title={t`No platforms yet`}
        message={t`Pick the sites you use, and they will appear here.`}
        actions={[{ label: t`Add a platform`, onPress: () => navigation.navigate("Platforms") }]}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap rounded-xl border border-line bg-card py-2">
      {platforms.map((platform) => (
        <Touchable
          key={platform.id}
          className="w-1/3 items-center justify-start gap-2 py-3"
          onPress={() => {
            playChoiceHaptic();
            navigation.navigate("PurposeSheet", { platformId: platform.id });
          }}
        >
          <PlatformGlyph platform={platform} size={64} />
          <Text size="sm" weight="semibold" className="max-w-full text-center">
            {platform.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
