import { useLingui } from "@lingui/react/macro";

import { Dialog } from "./Dialog";

export function DiscardDialog({ onDiscard, onCancel }: { onDiscard(): void; onCancel(): void }) {
  const { t } = useLingui();
  return (
    <Dialog
      title={t`Discard your changes?`}
      actions={[{ label: t`Discard`, variant: "destructive", onPress: onDiscard }]}
      cancelLabel={t`Keep editing`}
      onCancel={onCancel}
    />
  );
}
