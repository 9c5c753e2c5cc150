import { useNavigation } from "@react-navigation/native";

import { PlatformGlyph } from "@/components/platforms/PlatformGlyph";
import { ActionRow } from "@/components/ui";
import { useNow } from "@/hooks/useApp";
import { useFormats } from "@/hooks/useLocale";
import { getFirstLine } from "@/lib/text";
import { getPlatform } from "@/platforms";
import type { Draft } from "@/types/records";

export function DraftRow({ draft }: { draft: Draft }) {
  const navigation = useNavigation();
  const platform = getPlatform(draft.platformId);
  const updatedTime = useFormats().formatDateTime(draft.updatedAt, useNow());
  return (
    <ActionRow
      leading={<PlatformGlyph platform={platform} size={40} />}
      title={platform.name}
      detail={updatedTime}
      note={getFirstLine(draft.text)}
      noteLineCount={2}
      // Returns to this draft's editor if a reminder's sheet was opened above it.
      onPress={() => navigation.navigate("DraftEditor", { draftId: draft.id }, { pop: true })}
    />
  );
}
