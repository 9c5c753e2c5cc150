import { MINUTE_MS } from "@/constants/time";

import { PRO_ENTITLEMENT, START_TIME } from "../support/records";
import { expect, test } from "./support/fixtures";

test("only a completed purchase unlocks Pro, and it returns to the sheet", async ({ app }) => {
  await app.launch();
  await app.choosePurpose("Instagram", "Messages");
  for (const [purchaseOutcome, expectedMessage] of [
    ["failed", "The purchase didn't go through."],
    ["pending", "Your purchase is pending."],
  ]) {
    await app.setDevice({ purchaseOutcome });
    await app.tapButton("Buy");
    await expect(app.getText(expectedMessage)).toBeVisible();
  }

  await app.setDevice({ purchaseOutcome: "purchased" });
  await app.tapButton("Buy");
  await expect(app.getControl("button", "Open Messages")).toBeVisible();
});

test("an unreachable store is reported, and Retry loads the plans", async ({ app }) => {
  await app.launch({ device: { storeStatus: "unreachable" } });
  await app.choosePurpose("Instagram", "Messages");
  await expect(app.getText("Store unavailable, try later")).toBeVisible();

  await app.setDevice({ storeStatus: "reachable" });
  await app.tapButton("Retry");
  await expect(app.getText("$19.99 a year")).toBeVisible();
});

test("Restore with no purchase says so", async ({ app }) => {
  await app.launch();
  await app.openTab("Settings");
  await app.tapRow("Subscription");
  await app.tapButton("Restore purchases");

  await expect(app.getText("No purchase found")).toBeVisible();
});

test("a lapsed Pro session ends at its next in-page navigation", async ({ app, page }) => {
  const purchase = { ...PRO_ENTITLEMENT, isOnDevice: true, expiresAt: START_TIME + 3 * MINUTE_MS };
  await app.launch({ isPro: true, device: { purchase } });
  await app.startPurpose("Reddit", "Messages");
  await app.submitSignIn();
  await app.expectSitePage("inbox");
  await app.skipMinutes(3);
  await expect(page.getByRole("timer")).toBeVisible();

  // The tap closes the page that it is made in.
  await Promise.allSettled([app.tapSiteElement("chat-link")]);
  await expect(app.getText("Pro is no longer active")).toBeVisible();
  await app.tapButton("Close");
  await expect(page.getByTestId("home")).toBeVisible();
});
