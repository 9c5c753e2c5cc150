import { useState } from "react";
import { useStore } from "zustand";

import { DAY_MS, MINUTE_MS } from "@/constants/time";

import { clock } from "../standIns/clock";
import { controls } from "../standIns/controls";
import { deviceState } from "../standIns/deviceState";
import { deliverNotification, notificationState } from "../standIns/notifier";
import { DeviceCheckbox, DeviceSelect } from "./DeviceFields";

const SKIP_STEPS_MS = {
  "1 min": MINUTE_MS,
  "5 min": 5 * MINUTE_MS,
  "1 hour": 60 * MINUTE_MS,
  "1 day": DAY_MS,
};

function restartApp() {
  location.reload();
}

function PhoneSection() {
  return (
    <fieldset>
      <legend>Phone</legend>
      <DeviceCheckbox name="isOffline" label="Offline" />
      {/* A phone's web engine changes only between launches. */}
      <DeviceCheckbox name="isAndroidLike" label="Android-like web view" onChanged={restartApp} />
      <DeviceCheckbox name="hasOfficialApps" label="Official apps installed" />
      <button onClick={controls.pressBack}>Hardware back key</button>
      <button onClick={restartApp}>Restart app</button>
      <button onClick={controls.resetData}>Reset data</button>
      <output>
        Last handed to the system: {useStore(deviceState).openedLinks.at(-1) ?? "nothing"}
      </output>
    </fieldset>
  );
}

function ClockSection() {
  const { clockOffsetMs } = useStore(deviceState);
  return (
    <fieldset>
      <legend>Clock</legend>
      {Object.entries(SKIP_STEPS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => controls.skipTime(durationMs)}>
          Skip {label}
        </button>
      ))}
      {[5, 11].map((minutes) => (
        <button key={minutes} onClick={() => controls.leaveApp(minutes * MINUTE_MS)}>
          Leave for {minutes} min
        </button>
      ))}
      {clockOffsetMs > 0 && (
        <output>Skipped to {new Date(clock.getWallTime()).toLocaleString()}</output>
      )}
    </fieldset>
  );
}

function StoreSection() {
  const { purchase } = useStore(deviceState);
  return (
    <fieldset>
      <legend>Store</legend>
      <DeviceSelect
        name="storeStatus"
        label="Connection"
        options={["reachable", "unreachable", "hanging"]}
      />
      <DeviceSelect
        name="purchaseOutcome"
        label="Next purchase"
        options={["purchased", "pending", "cancelled", "failed"]}
      />
      <button onClick={() => controls.addPurchase(false)}>Add a purchase to restore</button>
      <button onClick={() => controls.addPurchase(true)}>Approve a purchase</button>
      <button disabled={!purchase} onClick={() => deviceState.setState({ purchase: null })}>
        Expire it
      </button>
    </fieldset>
  );
}

function PermissionSection() {
  const { scheduled } = useStore(notificationState);
  const blockedTokens = useStore(deviceState, () => controls.getBlockedTokens().join(", "));
  return (
    <fieldset>
      <legend>Permissions</legend>
      {/* The user changes a permission in the system's settings, and so outside the app. */}
      <DeviceSelect
        name="notificationPermission"
        label="Notification permission"
        options={["undetermined", "granted", "denied"]}
        onChanged={() => controls.leaveApp(0)}
      />
      <DeviceSelect
        name="blockPermission"
        label="Blocking (denied revokes it)"
        options={["granted", "denied", "unavailable"]}
      />
      <output>Blocked now: {blockedTokens || "nothing"}</output>
      {scheduled.map((notification) => (
        <button key={notification.reminderId} onClick={() => deliverNotification(notification)}>
          Fire reminder: {notification.title}
        </button>
      ))}
    </fieldset>
  );
}

/** Beside the app on a wide window. On a narrow one, a tab at the edge opens it. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="dev-panel-tab"
        aria-label="Simulated phone"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      />
      <aside className="dev-panel" data-open={isOpen}>
        <strong>Simulated phone</strong>
        <PhoneSection />
        <ClockSection />
        <StoreSection />
        <PermissionSection />
      </aside>
    </>
  );
}
