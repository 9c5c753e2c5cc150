import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";

import { FieldError, Text } from "@/components/ui";
import { MAX_DRAFT_LENGTH } from "@/constants/limits";

export function DraftCounter({
  length,
  isBlankRefused,
}: {
  length: number;
  isBlankRefused: boolean;
}) {
  const { t, i18n } = useLingui();
  const excess = length - MAX_DRAFT_LENGTH;

  function getError() {
    if (isBlankRefused) return t`Write something before saving.`;
    if (excess <= 0) return undefined;
    return plural(excess, {
      one: "Too long to save. Remove # character.",
      other: "Too long to save. Remove # characters.",
    });
  }

  return (
    <View className="flex-row items-center gap-3 border-t border-line px-4 py-3">
      <View className="flex-1">
        <FieldError message={getError()} />
      </View>
      <Text isTabular size="sm" tone={excess > 0 ? "error" : "muted"}>
        {`${i18n.number(length)} / ${i18n.number(MAX_DRAFT_LENGTH)}`}
      </Text>
    </View>
  );
}
