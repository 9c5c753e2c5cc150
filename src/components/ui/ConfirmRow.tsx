import { useLingui } from "@lingui/react/macro";
import { useState } from "react";

import { Dialog } from "./Dialog";
import { TrashIcon, type LucideIcon } from "./icons";
import { ActionRow } from "./Row";

interface ConfirmRowProps {
  title: string;
  icon?: LucideIcon;
  question: string;
  consequence?: string;
  confirmLabel?: string;
  onConfirm(): void;
}

/** A destructive action, by default Delete, that asks first. */
export function ConfirmRow({
  title,
  icon = TrashIcon,
  question,
  consequence,
  confirmLabel,
  onConfirm,
}: ConfirmRowProps) {
  const { t } = useLingui();
  const [isAsking, setIsAsking] = useState(false);

  function handleConfirm() {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <ActionRow icon={icon} tone="error" title={title} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={question}
          message={consequence}
          actions={[
            { label: confirmLabel ?? t`Delete`, variant: "destructive", onPress: handleConfirm },
          ]}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
