import { setImmediate } from "node:timers/promises";

import { loadStores } from "@/store";

import { START_TIME, toStorageEntries } from "../../support/records";
import { createManualClock } from "./manualClock";
import { mockStorage } from "./mockStorage";
import {
  createBilling,
  createBlocker,
  createLinks,
  createNotifier,
  createSiteData,
} from "./standIns";

/** Resolves once the microtask queue is empty, also under Jest's fake timers. */
export const flushPromises = () => setImmediate();

export function createServices({ now = START_TIME, ...overrides } = {}) {
  return {
    clock: createManualClock(now),
    billing: Object.assign(createBilling(), overrides.billing),
    blocker: Object.assign(createBlocker(), overrides.blocker),
    links: Object.assign(createLinks(), overrides.links),
    notifier: Object.assign(createNotifier(), overrides.notifier),
    siteData: Object.assign(createSiteData(), overrides.siteData),
  };
}

async function startStores(entries, services) {
  const storage = mockStorage(entries);
  const stores = await loadStores(services);

  async function setForeground(isForeground) {
    stores.time.setForeground(isForeground);
    await flushPromises();
  }

  /** Kills this app, which loses its queued writes, and launches another on the same stand-ins. */
  async function relaunchApp({ now = services.clock.getWallTime(), snapshot } = {}) {
    const storedEntries = snapshot ?? [...storage.entries];
    await flushPromises();
    return startStores(storedEntries, { ...services, clock: createManualClock(now) });
  }

  /** Leaves the foreground and returns `spanMs` later. */
  async function suspendApp(spanMs = 0) {
    await setForeground(false);
    services.clock.advanceTime(spanMs);
    await setForeground(true);
  }

  await setForeground(true);
  return {
    ...stores,
    ...services,
    storage,
    getRecords: stores.records.state.getState,
    getSession: () => stores.sessions.state.getState().session,
    setForeground,
    suspendApp,
    relaunchApp,
  };
}

/**
 * Loads the real stores in the foreground, and returns them with the clock and the stand-ins.
 * In `records` each collection is an array; `entries` are raw [key, value] pairs. A service option,
 * such as `notifier: { permission: "denied" }`, overrides those members of its stand-in. Billing
 * confirms `records.entitlement` unless overridden.
 */
export function launchApp({ records = {}, entries = [], ...options } = {}) {
  const { entitlement } = records;
  const billing = { ...(entitlement && { entitlement }), ...options.billing };
  const services = createServices({ ...options, billing });
  return startStores([...toStorageEntries(records), ...entries], services);
}
