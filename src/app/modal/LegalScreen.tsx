import { useLingui } from "@lingui/react";
import { View } from "react-native";

import { CloseHeader, GroupedScreen } from "@/components/layout";
import { Text } from "@/components/ui";
import { LEGAL_DOCUMENTS } from "@/i18n/legal";
import type { ScreenProps } from "@/types/navigation";

export function LegalScreen({ route }: ScreenProps<"Legal">) {
  const { i18n } = useLingui();
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <GroupedScreen header={<CloseHeader title={i18n._(title)} />}>
      {sections.map(({ heading, body }) => (
        // Focusable, so that a hardware keyboard can scroll a screen that has no controls.
        <View key={heading.id} tabIndex={0} className="gap-1">
          <Text role="heading" aria-level={2} weight="semibold">
            {i18n._(heading)}
          </Text>
          <Text tone="muted">{i18n._(body)}</Text>
        </View>
      ))}
    </GroupedScreen>
  );
}
