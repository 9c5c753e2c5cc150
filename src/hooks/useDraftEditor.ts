import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { MAX_DRAFT_LENGTH } from "@/constants/limits";
import { checkText } from "@/lib/text";
import type { DraftInput } from "@/store/draftStore";

import { useApp } from "./useApp";
import { useDefaultPlatformId } from "./useEnabledPlatforms";

const checkDraft = (draft: DraftInput) => ({ draft, ...checkText(draft.text, MAX_DRAFT_LENGTH) });

/** Saves every valid edit at once, so that leaving or a kill loses none of it. */
export function useDraftEditor(draftId: string | undefined) {
  const { drafts, records } = useApp();
  const defaultPlatformId = useDefaultPlatformId();
  const [original] = useState(() => records.state.getState().drafts[draftId ?? ""]);
  const [{ draft, length, error }, setCheckedDraft] = useState(() =>
    checkDraft(original ?? { id: randomUUID(), platformId: defaultPlatformId, text: "" }),
  );

  function revertDraft() {
    if (original) drafts.putDraft(original);
    else drafts.deleteDraft(draft.id);
  }

  function updateDraft(changes: Partial<DraftInput>) {
    const checked = checkDraft({ ...draft, ...changes });
    setCheckedDraft(checked);
    if (checked.error === undefined) drafts.saveDraft(checked.draft);
    // Otherwise deleting all the text would leave its last character saved.
    else if (checked.error === "blank") revertDraft();
  }

  const isChanged = original
    ? draft.text !== original.text || draft.platformId !== original.platformId
    : error !== "blank";
  return { draft, length, error, isNew: !original, isChanged, updateDraft, revertDraft };
}
