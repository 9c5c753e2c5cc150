import { useLingui } from "@lingui/react/macro";
import Constants from "expo-constants";
import { View } from "react-native";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { Group, LinkRow, Logo, Text } from "@/components/ui";
import { FileTextIcon, ShieldIcon } from "@/components/ui/icons";
import { APP_NAME } from "@/constants/app";
import { INDEPENDENCE_NOTE } from "@/i18n/legal";
import type { ScreenProps } from "@/types/navigation";

export function AboutScreen({ navigation }: ScreenProps<"About">) {
  const { t, i18n } = useLingui();
  const version = Constants.expoConfig?.version;

  return (
    <GroupedScreen header={<BackHeader title={t`About`} />}>
      <View className="items-center gap-1 py-4">
        <Logo size={100} />
        <Text size="xl" weight="bold" className="mt-3">
          {APP_NAME}
        </Text>
        <Text size="sm" tone="muted">{t`Version ${version}`}</Text>
      </View>
      <Group footnote={i18n._(INDEPENDENCE_NOTE)}>
        <LinkRow
          icon={ShieldIcon}
          title={t`Privacy Policy`}
          onPress={() => navigation.navigate("Legal", { document: "privacy" })}
        />
        <LinkRow
          icon={FileTextIcon}
          title={t`Terms of Use`}
          onPress={() => navigation.navigate("Legal", { document: "terms" })}
        />
      </Group>
    </GroupedScreen>
  );
}
