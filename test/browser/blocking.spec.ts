import { buildBlockSelection } from "../support/records";
import { expect, test } from "./support/fixtures";

test("only the chosen apps are blocked, while their switch is on", async ({ app }) => {
  await app.launch();
  await app.openTab("Limits");
  await app.tapButton("Allow blocking");
  await app.tapButton("Continue");
  await app.tapButton("Choose apps");
  await app.getField("Find an app").fill(" ＴＩＫ");
  await app.getControl("checkbox", "TikTok").click();
  await app.tapButton("Save");
  await expect.poll(app.getBlockedTokens).toEqual(["app.tiktok"]);

  await app.getControl("switch", "TikTok").click();
  await expect.poll(app.getBlockedTokens).toEqual([]);
});

test("a revoked permission blocks nothing and keeps the selections", async ({ app }) => {
  await app.launch({
    blockSelections: [buildBlockSelection()],
    device: { blockPermission: "granted" },
  });
  await app.openTab("Limits");

  await app.setDevice({ blockPermission: "denied" });
  await expect(app.getText("permission needed")).toBeVisible();
  expect(await app.getBlockedTokens()).toEqual([]);

  await app.setDevice({ blockPermission: "granted" });
  await expect.poll(app.getBlockedTokens).toEqual(["app.instagram"]);
});
