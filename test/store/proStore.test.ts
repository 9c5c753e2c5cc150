import { DAY_MS } from "@/constants/time";
import { STORE_TIMEOUT_MS } from "@/store/proStore";

import { PRO_ENTITLEMENT, START_TIME } from "../support/records";
import { flushPromises, launchApp } from "./support/launchApp";

const FREE_ENTITLEMENT = { isPro: false, productId: null, expiresAt: null };
const { productId } = PRO_ENTITLEMENT;
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a purchase grants Pro and stores it", async () => {
  const app = await launchApp({ billing: { buy: async () => "purchased" } });
  app.billing.entitlement = PRO_ENTITLEMENT;
  expect(await app.pro.buyPlan(productId)).toBe("purchased");
  await flushPromises();
  app.billing.getEntitlement.mockRejectedValue(new Error("Offline"));
  expect((await app.relaunchApp()).getRecords().entitlement).toEqual(PRO_ENTITLEMENT);
});

test.each([
  ["pending", async () => "pending"],
  ["cancelled", async () => "cancelled"],
  ["failed", () => Promise.reject(new Error("Declined"))],
  ["unconfirmed", async () => "purchased"],
])("a purchase that is %s changes nothing", async (expected, buy) => {
  const app = await launchApp({ billing: { buy } });
  const { entitlement } = app.getRecords();
  expect(await app.pro.buyPlan(productId)).toBe(expected);
  expect(app.getRecords().entitlement).toEqual(entitlement);
});

test("a pending purchase grants Pro once it completes", async () => {
  const app = await launchApp();
  app.billing.entitlement = PRO_ENTITLEMENT;
  app.billing.emitPurchaseUpdate();
  await flushPromises();
  expect(app.getRecords().entitlement.isPro).toBe(true);
});

test("a check on return renews the trust", async () => {
  const app = await launchApp({ records: { entitlement: PRO_ENTITLEMENT } });
  await app.suspendApp(DAY_MS);
  expect(app.getRecords().entitlement.lastCheckedAt).toBe(START_TIME + DAY_MS);
});

test("a failed check changes nothing", async () => {
  const app = await launchApp({ records: { entitlement: PRO_ENTITLEMENT } });
  app.billing.getEntitlement.mockRejectedValue(new Error("Offline"));
  await app.suspendApp(DAY_MS);
  expect(app.getRecords().entitlement).toEqual(PRO_ENTITLEMENT);
});

test("a slow check from before a purchase does not revoke it", async () => {
  let resolveCheck;
  const getEntitlement = jest
    .fn(async () => PRO_ENTITLEMENT)
    .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
  const app = await launchApp({ billing: { getEntitlement, buy: async () => "purchased" } });
  await app.pro.buyPlan(productId);
  resolveCheck(FREE_ENTITLEMENT);
  await flushPromises();
  expect(app.getRecords().entitlement.isPro).toBe(true);
});

test.each([
  ["restored", PRO_ENTITLEMENT],
  ["no-purchase", FREE_ENTITLEMENT],
])("Restore reports %s", async (expected, entitlement) => {
  const { billing, pro, getRecords } = await launchApp();
  billing.restore.mockImplementation(async () => (billing.entitlement = entitlement));
  expect(await pro.restorePurchases()).toBe(expected);
  expect(getRecords().entitlement).toMatchObject(entitlement);
});

test("Restore reports a hung store as unavailable", async () => {
  const app = await launchApp({ billing: { getEntitlement: createPendingPromise } });
  const result = app.pro.restorePurchases();
  jest.advanceTimersByTime(STORE_TIMEOUT_MS);
  expect(await result).toBe("unavailable");
});

test("loading plans from a hung store times out", async () => {
  const app = await launchApp({ billing: { getPlans: createPendingPromise } });
  const plans = app.pro.loadPlans();
  jest.advanceTimersByTime(STORE_TIMEOUT_MS);
  await expect(plans).rejects.toThrow("Timed out");
});
