import { useStore } from "zustand";

import { notificationState, tapNotification } from "../standIns/notifier";

/** The banner in which the simulated phone shows a delivered notification. */
export function NotificationShade() {
  const delivered = useStore(notificationState, (state) => state.delivered);
  if (!delivered) return null;
  return (
    <div className="dev-notification">
      <button data-testid="notification" onClick={() => tapNotification(delivered)}>
        <strong>{delivered.title}</strong>
        <p>{delivered.body}</p>
      </button>
      <button
        aria-label="Dismiss notification"
        onClick={() => notificationState.setState({ delivered: undefined })}
      >
        ×
      </button>
    </div>
  );
}
