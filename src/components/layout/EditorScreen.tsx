import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";

import { ConfirmRow, DiscardDialog, Group, playSuccessHaptic } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";

import { EditorHeader } from "./Header";
import { GroupedScreen } from "./Screen";

interface EditorScreenProps extends PropsWithChildren {
  title: string;
  isChanged: boolean;
  /** Returns whether the record was valid and is saved. */
  onSave(): boolean;
  /** Absent for a new record. */
  deletion?: { title: string; question: string; onDelete(): void };
}

/** A form that closes on Save or Delete, and asks before it discards changes. */
export function EditorScreen({ title, isChanged, onSave, deletion, children }: EditorScreenProps) {
  const { goBack } = useNavigation();
  const guard = useLeaveGuard(isChanged);

  function handleSave() {
    if (!onSave()) return;
    playSuccessHaptic();
    guard.leaveScreen();
  }

  function handleDelete() {
    deletion?.onDelete();
    guard.leaveScreen();
  }

  return (
    <GroupedScreen header={<EditorHeader title={title} onCancel={goBack} onSave={handleSave} />}>
      {children}
      {deletion && (
        <Group>
          <ConfirmRow
            title={deletion.title}
            question={deletion.question}
            onConfirm={handleDelete}
          />
        </Group>
      )}
      {guard.isConfirming && (
        <DiscardDialog onDiscard={guard.leaveScreen} onCancel={guard.keepEditing} />
      )}
    </GroupedScreen>
  );
}
