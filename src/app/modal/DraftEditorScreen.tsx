import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { DraftActions } from "@/components/drafts/DraftActions";
import { DraftCounter } from "@/components/drafts/DraftCounter";
import { DraftReminder } from "@/components/drafts/DraftReminder";
import { BottomInset, EditorHeader, Screen } from "@/components/layout";
import { PlatformChips } from "@/components/platforms/PlatformChips";
import {
  ConfirmRow,
  DiscardDialog,
  Input,
  KeyboardInset,
  playSuccessHaptic,
} from "@/components/ui";
import { useApp } from "@/hooks/useApp";
import { useDraftEditor } from "@/hooks/useDraftEditor";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { ReminderError } from "@/store/reminderStore";
import type { ScreenProps } from "@/types/navigation";

export function DraftEditorScreen({ route }: ScreenProps<"DraftEditor">) {
  const { t } = useLingui();
  const { drafts } = useApp();
  const { draft, length, error, isNew, isChanged, updateDraft, revertDraft } = useDraftEditor(
    route.params?.draftId,
  );
  const [savedFireAt] = useState(() => drafts.getReminderTime(draft.id));
  const [fireAt, setFireAt] = useState(savedFireAt);
  const [reminderError, setReminderError] = useState<ReminderError>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const isReminderChanged = fireAt !== savedFireAt;
  const guard = useLeaveGuard(error === "too-long" || isReminderChanged);

  function handleSave() {
    setHasSubmitted(true);
    if (error) return;
    const saveError = isReminderChanged ? drafts.setReminderTime(draft, fireAt) : undefined;
    setReminderError(saveError);
    if (saveError) return;
    playSuccessHaptic();
    guard.leaveScreen();
  }

  function handleDiscard() {
    setIsCancelling(false);
    revertDraft();
    guard.leaveScreen();
  }

  function handleDelete() {
    drafts.deleteDraft(draft.id);
    guard.leaveScreen();
  }

  function handleCancel() {
    if (isChanged || isReminderChanged) setIsCancelling(true);
    else guard.leaveScreen();
  }

  return (
    <Screen header={<EditorHeader title={t`Draft`} onCancel={handleCancel} onSave={handleSave} />}>
      <KeyboardInset>
        <ScrollView keyboardShouldPersistTaps="handled" className="bg-grouped">
          <View className="gap-2 border-b border-line bg-page px-4 pt-4">
            <PlatformChips
              value={draft.platformId}
              onChange={(platformId) => updateDraft({ platformId })}
            />
            {/* A fixed height: the input scrolls by itself, which keeps the caret above the keyboard. */}
            <Input
              multiline
              autoFocus={isNew}
              aria-label={t`Caption`}
              placeholder={t`Write your caption`}
              textAlignVertical="top"
              className="h-56 py-2 text-lg"
              value={draft.text}
              onChangeText={(text) => updateDraft({ text })}
            />
          </View>
          <View className="gap-4 p-4">
            <DraftReminder fireAt={fireAt} error={reminderError} onChange={setFireAt} />
            <DraftActions draft={draft} isBlank={error === "blank"}>
              {!isNew && (
                <ConfirmRow
                  title={t`Delete draft`}
                  question={t`Delete this draft?`}
                  consequence={t`This can't be undone.`}
                  onConfirm={handleDelete}
                />
              )}
            </DraftActions>
          </View>
        </ScrollView>
        <DraftCounter length={length} isBlankRefused={hasSubmitted && error === "blank"} />
      </KeyboardInset>
      <BottomInset />
      {isCancelling && (
        <DiscardDialog onDiscard={handleDiscard} onCancel={() => setIsCancelling(false)} />
      )}
      {/* Unlike Cancel, the phone's Back drops only what could not be saved. */}
      {guard.isConfirming && (
        <DiscardDialog onDiscard={guard.leaveScreen} onCancel={guard.keepEditing} />
      )}
    </Screen>
  );
}
