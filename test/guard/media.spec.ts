import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

const VIDEO = `<video src="/media/60" muted loop></video>`;

/** Adds a cross-origin frame with the same page, and returns its video. */
async function addFrame(guard) {
  const src = guard.getUrl("/feed").replace("127.0.0.1", "localhost");
  await guard.page.evaluate(
    (url) =>
      new Promise((onload) => {
        document.body.append(Object.assign(document.createElement("iframe"), { src: url, onload }));
      }),
    src,
  );
  return guard.page.frameLocator("iframe").locator("video");
}

test.describe("suspend", () => {
  const bodies = {
    "the document": VIDEO,
    "a shadow root": `<div><template shadowrootmode="open">${VIDEO}</template></div>`,
  };
  for (const [name, body] of Object.entries(bodies)) {
    test(`keeps a video in ${name} paused until resume`, async ({ guard, page }) => {
      await guard.open("/watch", { body });
      expect(await guard.tryPlay("video")).toBe(true);
      await guard.sendCommand("suspend");
      await expect(page.locator("video")).toHaveJSProperty("paused", true);
      expect(await guard.tryPlay("video")).toBe(false);
      await guard.sendCommand("resume");
      expect(await guard.tryPlay("video")).toBe(true);
    });
  }

  test("is acknowledged", async ({ guard }) => {
    await guard.open("/watch");
    await guard.sendCommand("suspend");
    expect(await guard.getMessages("suspended")).toHaveLength(1);
  });

  test("pauses a detached audio element", async ({ guard, page }) => {
    await guard.open("/watch");
    await page.evaluate(`(window.audio = new Audio("/media/60")).play()`);
    await guard.sendCommand("suspend");
    expect(await page.evaluate("audio.paused")).toBe(true);
  });

  test("pauses a video that starts by its autoplay attribute", async ({ guard, page }) => {
    await guard.open("/watch", { body: "<video autoplay></video>" });
    await guard.sendCommand("suspend");
    await page
      .locator("video")
      .evaluate(
        (video) => new Promise((onplay) => Object.assign(video, { onplay, src: "/media/60" })),
      );
    await expect(page.locator("video")).toHaveJSProperty("paused", true);
  });

  test("leaves full screen", async ({ guard, page }) => {
    await guard.open("/watch", { body: VIDEO });
    await page.locator("video").evaluate((video) => video.requestFullscreen());
    await guard.sendCommand("suspend");
    await expect.poll(() => page.evaluate("document.fullscreenElement === null")).toBe(true);
  });
});

test.describe("a child frame", () => {
  test("pauses and resumes on the top frame's order", async ({ guard }) => {
    await guard.open("/watch", { body: VIDEO });
    const video = await addFrame(guard);
    await video.evaluate((media) => media.play());
    await guard.sendCommand("suspend");
    await expect(video).toHaveJSProperty("paused", true);
    await guard.sendCommand("resume");
    await expect(() => video.evaluate((media) => media.play())).toPass();
  });

  test("cannot play if it loads during a suspension", async ({ guard }) => {
    await guard.open("/watch", { body: VIDEO });
    await guard.sendCommand("suspend");
    const video = await addFrame(guard);
    const getPlayError = () => video.evaluate((media) => media.play().catch(({ name }) => name));
    await expect.poll(getPlayError).toBe("NotAllowedError");
  });

  test("neither judges its URL nor reports", async ({ guard }) => {
    await guard.open("/watch", { body: VIDEO });
    const video = await addFrame(guard);
    const frame = guard.page.frames()[1];
    await frame.evaluate(
      "messages = []; void (ReactNativeWebView.postMessage = (data) => messages.push(data))",
    );
    await frame.evaluate(guard.script);
    expect(await frame.evaluate("messages")).toEqual([]);
    expect(await video.evaluate(() => document.adoptedStyleSheets.length)).toBe(0);
  });
});

test("a veiled page is silent", async ({ guard, page }) => {
  await guard.open("/watch", { body: VIDEO });
  await guard.tryPlay("video");
  await page.evaluate(`history.pushState(null, "", "/feed")`);
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
  await guard.sendCommand("resume");
  expect(await guard.tryPlay("video")).toBe(false);
});

test("only media inside a hidden block cannot play", async ({ guard }) => {
  const body = `<aside>${VIDEO}</aside><main>${VIDEO}</main>`;
  await guard.open("/watch", { body, targets: [":unknown(", "aside"] });
  expect(await guard.tryPlay("aside video")).toBe(false);
  expect(await guard.tryPlay("main video")).toBe(true);
});

test("playing media pauses when its block starts to match a hide rule", async ({ guard, page }) => {
  await guard.open("/watch", { body: `<main>${VIDEO}</main>`, targets: [".shelf"] });
  expect(await guard.tryPlay("video")).toBe(true);
  await page.locator("main").evaluate((main) => main.classList.add("shelf"));
  await expect(page.locator("video")).toHaveJSProperty("paused", true);
});
