// Each service call is a `jest.fn`. The plain fields are the device's state, which tests may set.

export function createBilling() {
  const billing = {
    entitlement: { isPro: false, productId: null, expiresAt: null },
    getPlans: jest.fn(async () => []),
    buy: jest.fn(async () => "cancelled"),
    restore: jest.fn(async () => {}),
    getEntitlement: jest.fn(async () => billing.entitlement),
    openSubscriptionSettings: jest.fn(async () => {}),
    onPurchaseUpdate: jest.fn(),
    emitPurchaseUpdate: () => billing.onPurchaseUpdate.mock.lastCall[0](),
  };
  return billing;
}

export function createBlocker() {
  const blocker = {
    affectsOwnWebView: false,
    permission: "granted",
    blockedTokens: [],
    /** When the system would restore the block. */
    resumeAt: undefined,
    getPermission: jest.fn(async () => blocker.permission),
    requestPermission: jest.fn(async () => (blocker.permission = "granted")),
    pickApps: jest.fn(async () => []),
    apply: jest.fn((tokens) => setBlock(tokens)),
    clear: jest.fn(() => setBlock([])),
    pause: jest.fn(async (_tokens, resumeAt) => setBlock([], resumeAt)),
    onPermissionChange: jest.fn(),
    emitPermissionChange: () => blocker.onPermissionChange.mock.lastCall[0](),
  };
  function setBlock(blockedTokens, resumeAt) {
    Object.assign(blocker, { blockedTokens, resumeAt });
  }
  return blocker;
}

export function createNotifier() {
  const notifier = {
    maxTriggerCount: 64,
    permission: "granted",
    /** The pending notifications by reminder id, which is also their `notificationId`. */
    scheduled: new Map(),
    getPermission: jest.fn(async () => notifier.permission),
    requestPermission: jest.fn(async () => (notifier.permission = "granted")),
    schedule: jest.fn(async (notification) => {
      if (notifier.permission !== "granted") throw new Error("Permission is not granted.");
      notifier.scheduled.set(notification.reminderId, notification);
      return notification.reminderId;
    }),
    cancel: jest.fn(async (notificationId) => void notifier.scheduled.delete(notificationId)),
    getScheduledIds: jest.fn(async () => [...notifier.scheduled.keys()]),
    onTap: jest.fn(() => () => {}),
  };
  return notifier;
}

export function createSiteData() {
  const siteData = {
    canIsolateProfiles: true,
    isOutdated: false,
    getCapabilities: jest.fn(async () => ({
      canIsolateProfiles: siteData.canIsolateProfiles,
      isOutdated: siteData.isOutdated,
    })),
    flushStore: jest.fn(async () => {}),
    wipeStore: jest.fn(async () => {}),
    removeStore: jest.fn(async () => {}),
  };
  return siteData;
}

export function createLinks() {
  return { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) };
}
