import { useLingui } from "@lingui/react/macro";
import { useState } from "react";

import { getRangeError } from "@/i18n/messages";
import { parseWholeNumber, type NumberRange } from "@/lib/wholeNumber";

import { Dialog } from "./Dialog";
import { playSuccessHaptic } from "./haptics";
import { TextField } from "./TextField";

interface PromptDialogProps {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  inputMode?: "numeric";
  /** Returns an error to show, or undefined once `text` is saved. */
  onSave(text: string): string | undefined;
  onClose(): void;
}

export function PromptDialog({
  title,
  message,
  initialText = "",
  onSave,
  onClose,
  ...field
}: PromptDialogProps) {
  const { t } = useLingui();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function handleSave() {
    const saveError = onSave(text);
    setError(saveError);
    if (saveError !== undefined) return;
    playSuccessHaptic();
    onClose();
  }

  return (
    <Dialog
      title={title}
      message={message}
      actions={[{ label: t`Save`, onPress: handleSave }]}
      onCancel={onClose}
    >
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
}

interface MinutesDialogProps extends Pick<PromptDialogProps, "title" | "message" | "onClose"> {
  range: NumberRange;
  initialMinutes?: number;
  onSave(minutes: number): void;
}

export function MinutesDialog({ range, initialMinutes, onSave, ...dialog }: MinutesDialogProps) {
  const { t } = useLingui();

  function saveText(text: string) {
    const minutes = parseWholeNumber(text, range);
    if (minutes === undefined) return getRangeError(range);
    onSave(minutes);
    return undefined;
  }

  return (
    <PromptDialog
      {...dialog}
      label={t`Minutes`}
      inputMode="numeric"
      initialText={initialMinutes?.toString()}
      onSave={saveText}
    />
  );
}
