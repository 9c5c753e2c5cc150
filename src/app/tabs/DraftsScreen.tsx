import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";

import { DraftRow } from "@/components/drafts/DraftRow";
import { ListScreen } from "@/components/layout";
import { FileTextIcon } from "@/components/ui/icons";
import { useDrafts } from "@/hooks/useDrafts";

export function DraftsScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t`Drafts`}
      items={useDrafts()}
      renderRow={(draft) => <DraftRow draft={draft} />}
      addAction={{ label: t`New draft`, onPress: () => navigation.navigate("DraftEditor") }}
      emptyState={{
        icon: FileTextIcon,
        title: t`No drafts yet`,
        message: t`Write a caption here, away from the feed, and post it when you're ready.`,
      }}
    />
  );
}
