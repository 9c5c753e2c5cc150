import { useLingui } from "@lingui/react/macro";

import { StateView } from "@/components/placeholders/StateView";
import { CircleAlertIcon } from "@/components/ui/icons";
import { NewerFormatError } from "@/store/storage/loadRecords";

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useLingui();
  const isNewerFormat = error instanceof NewerFormatError;
  return (
    <StateView
      isError
      icon={CircleAlertIcon}
      title={isNewerFormat ? t`Update Errand to continue` : t`Couldn't read your data`}
      message={
        isNewerFormat
          ? t`Your data was saved by a newer version. It is untouched.`
          : t`Nothing has been changed or lost. Try again, or restart your phone.`
      }
      actions={[!isNewerFormat && { label: t`Retry`, onPress: onRetry }]}
    />
  );
}
