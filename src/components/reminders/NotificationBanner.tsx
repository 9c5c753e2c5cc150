import { useLingui } from "@lingui/react/macro";
import { useStore } from "zustand";

import { Banner } from "@/components/ui";
import { BellOffIcon } from "@/components/ui/icons";
import { useApp, useRecords } from "@/hooks/useApp";

/** Says why reminders will not ring. Renders nothing if they will. */
export function NotificationBanner({ className }: { className?: string }) {
  const { t } = useLingui();
  const { reminders, services } = useApp();
  const { permission, hasScheduleFailed } = useStore(reminders.state);
  const hasEnabledReminder = useRecords((records) =>
    Object.values(records.reminders).some((reminder) => reminder.enabled),
  );

  if (permission === "denied" || (permission === "undetermined" && hasEnabledReminder)) {
    return (
      <Banner
        className={className}
        icon={BellOffIcon}
        message={t`Notifications are off, so reminders can't ring. They are kept, and start once you allow notifications.`}
        action={
          permission === "denied"
            ? { label: t`Open system settings`, onPress: services.links.openSettings }
            : { label: t`Allow notifications`, onPress: reminders.requestPermission }
        }
      />
    );
  }
  if (!hasScheduleFailed) return null;
  return (
    <Banner
      isError
      className={className}
      message={t`Couldn't schedule your reminders.`}
      action={{ label: t`Retry`, onPress: reminders.syncNotifications }}
    />
  );
}
