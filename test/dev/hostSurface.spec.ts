import { expect } from "@playwright/test";
import { source as axeSource } from "axe-core";

import { pollValue, resetApp, setUpSharedView, test } from "./hostSupport/fixtures";
import { SITE } from "./hostSupport/site";

function readCanvas() {
  const canvas = document.querySelector("canvas");
  const context = new OffscreenCanvas(1, 1).getContext("2d");
  context.drawImage(canvas, 40 - canvas.width, 40 - canvas.height);
  const [red, , blue] = context.getImageData(0, 0, 1, 1).data;
  return { width: canvas.width, height: canvas.height, isBlue: blue > 240 && red < 15 };
}

test.describe("a new view", () => {
  test.beforeEach(resetApp);

  test("shows the page at 2x and follows its parent's size", async ({ driver, appPage }) => {
    const page = await driver.openView();
    const getCanvas = () => appPage.evaluate(readCanvas);
    await pollValue(getCanvas).toEqual({ width: 720, height: 1280, isBlue: true });
    await appPage.evaluate("document.querySelector('main').style = 'width: 320px; height: 400px'");
    await pollValue(getCanvas).toEqual({ width: 640, height: 800, isBlue: true });
    expect(await page.evaluate("[innerWidth, innerHeight]")).toEqual([320, 400]);
  });

  test("applies userAgent to requests and scripts", async ({ driver, host }) => {
    const page = await driver.openView({ userAgent: "Desktop/1" });
    await page.goto("https://other.test/");
    expect(host.requestLog.map(({ userAgent }) => userAgent)).toEqual(["Desktop/1", "Desktop/1"]);
    expect(await page.evaluate("navigator.userAgent")).toBe("Desktop/1");
  });
});

test.describe("an open view", () => {
  setUpSharedView();

  test("keeps painting after flushStore has used a second tab", async ({ appPage, host }) => {
    const page = host.getPage();
    await page.goto("https://other.test/cookie");
    await appPage.evaluate(() => app.siteData.flushStore(null));
    await pollValue(() => appPage.evaluate(readCanvas)).toMatchObject({ isBlue: false });
    await page.evaluate("document.body.style.background = '#00f'");
    await pollValue(() => appPage.evaluate(readCanvas)).toEqual({
      width: 720,
      height: 1280,
      isBlue: true,
    });
  });

  test("emulates a phone", async ({ host }) => {
    const page = host.getPage();
    expect(host.requestLog[0].userAgent).toContain("Mobile");
    expect(await page.evaluate("matchMedia('(pointer: coarse)').matches")).toBe(true);
  });

  test("follows the app's colour scheme", async ({ appPage, host }) => {
    const page = host.getPage();
    await appPage.emulateMedia({ colorScheme: "dark" });
    const isDark = () => page.evaluate("matchMedia('(prefers-color-scheme: dark)').matches");
    await pollValue(isDark).toBe(true);
  });

  test("scrolls on a drag", async ({ appPage, host }) => {
    const page = host.getPage();
    await pollValue(() => appPage.evaluate(readCanvas)).toMatchObject({ isBlue: true });
    await appPage.mouse.move(300, 600);
    await appPage.mouse.down();
    await appPage.mouse.move(300, 300, { steps: 5 });
    await appPage.mouse.up();
    await pollValue(() => page.evaluate("scrollY")).toBeGreaterThan(250);
  });

  test("scrolls on a wheel step", async ({ appPage, host }) => {
    const page = host.getPage();
    await pollValue(() => appPage.evaluate(readCanvas)).toMatchObject({ isBlue: true });
    await appPage.mouse.move(300, 300);
    await appPage.mouse.wheel(0, 200);
    await pollValue(() => page.evaluate("scrollY")).toBe(200);
  });

  test("forwards keys", async ({ driver, appPage, host }) => {
    const page = host.getPage();
    await driver.tapElement(page.locator("input"));
    await appPage.keyboard.type("C++ é!");
    await appPage.keyboard.press("Backspace");
    await appPage.keyboard.press("Shift+Equal");
    await appPage.keyboard.press("Enter");
    const query = new URLSearchParams({ q: "C++ é+" });
    await driver.waitForEvent({ type: "url", url: `${SITE}/search?${query}` });
  });

  test("forwards only the committed text of an IME", async ({ driver, appPage, host }) => {
    const page = host.getPage();
    await driver.tapElement(page.locator("input"));
    const session = await appPage.context().newCDPSession(appPage);
    await session.send("Input.imeSetComposition", {
      text: "ㅎ",
      selectionStart: 1,
      selectionEnd: 1,
    });
    await appPage.keyboard.type("한.");
    await pollValue(() => page.locator("input").inputValue()).toBe("한.");
  });

  test("forwards a paste", async ({ driver, appPage, host }) => {
    const page = host.getPage();
    await driver.tapElement(page.locator("input"));
    await appPage.evaluate(() => navigator.clipboard.writeText("pasted 🙂"));
    await appPage.keyboard.press("ControlOrMeta+v");
    await pollValue(() => page.locator("input").inputValue()).toBe("pasted 🙂");
  });

  test("takes no input while suspended", async ({ driver, appPage, host }) => {
    const page = host.getPage();
    await driver.tapElement(page.locator("input"));
    await appPage.evaluate(() => app.updateProps({ isSuspended: true }));
    await appPage.keyboard.press("Enter");
    await appPage.getByTestId("web-surface").click({ position: { x: 20, y: 20 }, force: true });
    await appPage.evaluate(() => app.updateProps({ isSuspended: false }));
    await driver.tapText("Feed");
    await pollValue(driver.getCheckedUrls).toEqual([`${SITE}/feed`]);
  });

  test("has no axe-core violations", async ({ appPage }) => {
    await appPage.evaluate(axeSource);
    const { violations } = await appPage.evaluate("axe.run('[data-testid=web-surface]')");
    expect(violations).toEqual([]);
  });
});
