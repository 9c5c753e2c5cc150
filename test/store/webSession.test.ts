import * as fc from "fast-check";

import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { buildGuardCommand } from "@/lib/guardScript";
import { MAX_MESSAGES_PER_SECOND } from "@/store/page/messageFilter";
import { ACKNOWLEDGE_TIMEOUT_MS } from "@/store/page/pageSuspension";
import { COMMAND_TIMEOUT_MS, GUARD_TIMEOUT_MS } from "@/store/page/pageTimeouts";

import { PRO_ENTITLEMENT } from "../support/records";
import { flushPromises } from "./support/launchApp";
import { openLoadedSession, openWebSession, RESULTS_URL } from "./support/webSession";

const VIDEO_URL = "https://m.youtube.com/watch?v=aB3dE5fG7hI";
const FEED_URL = "https://m.youtube.com/";

beforeEach(() => jest.useFakeTimers().clearAllTimers());

describe("the cover", () => {
  test("stays until a guard that starts 2 s late reports ready", async () => {
    const app = await openWebSession();
    app.commitUrl(RESULTS_URL);
    app.emitEvent({ type: "loadend" });
    jest.advanceTimersByTime(2 * SECOND_MS);
    expect(app.isCovered()).toBe(true);

    app.reportReady(RESULTS_URL);
    expect(app.isCovered()).toBe(false);
  });

  test("turns into the load error if the guard never starts", async () => {
    const app = await openWebSession();
    app.commitUrl(RESULTS_URL);
    jest.advanceTimersByTime(GUARD_TIMEOUT_MS);
    expect(app.getPage().hasFailed).toBe(true);
  });

  test("is not lifted by the outgoing document", async () => {
    const app = await openLoadedSession();
    app.emitEvent({ type: "loadstart", url: VIDEO_URL });
    app.reportReady(RESULTS_URL);
    expect(app.isCovered()).toBe(true);
  });

  test("returns for a document that Android loaded without asking", async () => {
    const app = await openLoadedSession();
    app.commitUrl(VIDEO_URL);
    expect(app.isCovered()).toBe(true);
  });

  test("does not flash for history calls that the guard has reported", async () => {
    const app = await openLoadedSession();
    app.reportReady(VIDEO_URL);
    app.reportReady(`${VIDEO_URL}&t=1`);
    app.commitUrl(VIDEO_URL);
    expect(app.isCovered()).toBe(false);
  });

  test("is lifted after a load that brought no document", async () => {
    const app = await openLoadedSession();
    app.emitEvent({ type: "loadstart", url: VIDEO_URL });
    app.emitEvent({ type: "loadend" });
    app.reportReady(RESULTS_URL);
    expect(app.isCovered()).toBe(false);
  });
});

describe("notices and errors", () => {
  test("a blocked URL that only the view reports shows the notice", async () => {
    const app = await openLoadedSession();
    app.commitUrl(FEED_URL);
    expect(app.getNoticeKind()).toBe("feed");
  });

  test("a restore that the page ignores remounts the view at the last allowed URL", async () => {
    const app = await openLoadedSession();
    app.commitUrl(VIDEO_URL);
    app.commitUrl(FEED_URL);
    app.webSession.leaveNotice();
    expect(app.isCovered()).toBe(true);

    jest.advanceTimersByTime(COMMAND_TIMEOUT_MS);
    expect(app.getPage()).toMatchObject({ viewId: 2, initialUrl: VIDEO_URL });
  });

  test("a refused app link shows nothing", async () => {
    const app = await openLoadedSession();
    app.emitEvent({ type: "refused", url: "vnd.youtube://aB3dE5fG7hI" });
    expect(app.isCovered()).toBe(false);
  });

  test("Android's error page for an app link is replaced twice, then reported", async () => {
    const app = await openLoadedSession();
    for (const hasFailed of [false, false, true]) {
      app.emitEvent({ type: "failed", kind: "scheme" });
      expect(app.getPage()).toMatchObject({ hasFailed, initialUrl: RESULTS_URL });
    }
  });

  test("Retry loads the URL that failed", async () => {
    const app = await openLoadedSession();
    app.emitEvent({ type: "loadstart", url: VIDEO_URL });
    app.emitEvent({ type: "failed", kind: "network" });
    await app.webSession.retryLoad(app.getPage());
    expect(app.getPage()).toMatchObject({ hasFailed: false, initialUrl: VIDEO_URL });
  });

  test("Back after a link that keeps failing loads the page before it", async () => {
    const app = await openLoadedSession();
    app.emitEvent({ type: "loadstart", url: VIDEO_URL });
    await app.webSession.retryLoad(app.getPage());
    app.emitEvent({ type: "failed", kind: "network" });
    await app.webSession.goBack();
    expect(app.getPage()).toMatchObject({ hasFailed: false, initialUrl: RESULTS_URL });
  });

  test("the clock stops after the web process dies", async () => {
    const app = await openLoadedSession();
    app.emitEvent({ type: "failed", kind: "crashed" });
    app.clock.advanceTime(MINUTE_MS);
    expect(app.getSession().activeMs).toBe(0);
  });

  test("an outdated engine gets no web view", async () => {
    const app = await openWebSession({ siteData: { isOutdated: true } });
    expect(app.webSession.state.getState().surfaceConfig).toBeUndefined();
  });

  test("a permalink that redirects back to the feed gets the notice, not a loop", async () => {
    const app = await openLoadedSession({
      platformId: "linkedin",
      url: "https://www.linkedin.com/in/sample",
    });
    app.emitEvent({
      type: "loadstart",
      url: "https://www.linkedin.com/feed/update/urn:li:activity:1/",
    });
    app.emitEvent({
      type: "refused",
      url: "https://www.linkedin.com/feed/?highlightedUpdateUrn=urn:li:activity:1",
    });
    expect(app.getNoticeKind()).toBe("feed");
  });
});

describe("messages from the page", () => {
  test("no sequence of them uncovers a feed, moves the page or changes a record", async () => {
    const app = await openLoadedSession();
    app.commitUrl(FEED_URL);
    const records = app.getRecords();
    const message = fc.record({
      type: fc.constantFrom("ready", "blocked", "interaction", "suspended", "extend", "open"),
      url: fc.constantFrom(RESULTS_URL, VIDEO_URL, FEED_URL, "https://example.com/", "x:y"),
      documentId: fc.constantFrom("first", "second"),
      isVeiled: fc.boolean(),
    });

    fc.assert(
      fc.property(fc.array(message), (messages) => {
        for (const each of messages) app.postMessage(each);
        expect(app.isCovered()).toBe(true);
        expect(app.getPage()).toMatchObject({ viewId: 1, currentUrl: RESULTS_URL });
        app.clock.advanceTime(SECOND_MS / 4);
      }),
    );
    expect(app.getRecords().entitlement).toBe(records.entitlement);
    expect(app.getSession()).toMatchObject({
      plannedMin: 1,
      extended: false,
      activeMs: 25 * SECOND_MS,
    });
    expect(app.links.openUrl).not.toHaveBeenCalled();
  });

  test("one from another origin is ignored", async () => {
    const app = await openWebSession();
    app.postMessage({ type: "ready", url: RESULTS_URL, documentId: "ad" }, "https://m.youtube.co");
    expect(app.isCovered()).toBe(true);
  });

  test("a flood is cut off, and the guard is asked again afterwards", async () => {
    const app = await openWebSession();
    const handleChange = jest.fn();
    app.webSession.state.subscribe(handleChange);
    for (let index = 0; index < 10_000; index += 1) app.reportReady(`${VIDEO_URL}&t=${index}`);
    expect(handleChange).toHaveBeenCalledTimes(MAX_MESSAGES_PER_SECOND);

    jest.advanceTimersByTime(SECOND_MS);
    expect(app.getLastScript()).toBe(app.webSession.state.getState().surfaceConfig.script);
  });
});

describe("suspension", () => {
  test.each([
    ["the background", (app) => app.setForeground(false)],
    ["a notice", (app) => app.emitEvent({ type: "refused", url: FEED_URL })],
    ["a dialog", (app) => app.webSession.setDialog("end")],
    ["another screen", (app) => app.webSession.setScreenFocused(false)],
    ["expiry", (app) => app.clock.advanceTime(MINUTE_MS)],
  ])("%s suspends the page", async (_cause, interrupt) => {
    const app = await openLoadedSession();
    await interrupt(app);
    expect(app.getLastScript()).toBe(buildGuardCommand({ type: "suspend" }));
  });

  test("a document that loads during a suspension is suspended too", async () => {
    const app = await openLoadedSession();
    await app.setForeground(false);
    app.surface.runScript.mockClear();
    app.reportReady(VIDEO_URL, "second");
    expect(app.getLastScript()).toBe(buildGuardCommand({ type: "suspend" }));
  });

  test.each([true, false])(
    "at expiry the view is kept only if acknowledged (%s)",
    async (isAcknowledged) => {
      const app = await openLoadedSession();
      app.clock.advanceTime(MINUTE_MS);
      if (isAcknowledged) app.postMessage({ type: "suspended" });
      jest.advanceTimersByTime(ACKNOWLEDGE_TIMEOUT_MS);
      expect(app.webSession.state.getState().isViewDiscarded).toBe(!isAcknowledged);
    },
  );

  test("a loading page runs no timer in the background", async () => {
    const app = await openWebSession();
    await app.setForeground(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("the session's profile and tier", () => {
  test("End flushes the profile's cookies", async () => {
    const app = await openLoadedSession();
    const [{ storageKey }] = Object.values(app.getRecords().profiles);
    app.sessions.endSession("user");
    expect(app.siteData.flushStore).toHaveBeenCalledWith(storageKey);
  });

  test("a profile remembers the domain that it was sent to", async () => {
    const app = await openWebSession({
      platformId: "xiaohongshu",
      url: "https://www.xiaohongshu.com/search_result?keyword=a",
    });
    app.commitUrl("https://www.rednote.com/search_result?keyword=a");
    expect(app.webSession.resolveInput("b").url).toBe(
      "https://www.rednote.com/search_result?keyword=b",
    );
  });

  test("a lapsed Pro session survives a query change but not a path change", async () => {
    const url = "https://m.youtube.com/feed/library";
    const app = await openLoadedSession({
      routeId: "profile",
      url,
      records: { entitlement: PRO_ENTITLEMENT },
    });
    app.records.setSingleton("entitlement", { ...PRO_ENTITLEMENT, isPro: false });
    app.commitUrl(`${url}?tab=2`);
    expect(app.getSession()).toBeDefined();

    app.commitUrl(VIDEO_URL);
    await flushPromises();
    expect(app.sessions.state.getState().lastEnded.reason).toBe("pro-lapsed");
  });
});

describe("a reply on X", () => {
  const postUrl = "https://x.com/sample/status/1";
  const composerUrl = "https://x.com/compose/post";

  test("Retry loads the post, since a fresh view would refuse the composer", async () => {
    const app = await openLoadedSession({ platformId: "x", url: postUrl });
    app.commitUrl(composerUrl);
    app.emitEvent({ type: "failed", kind: "crashed" });
    await app.webSession.retryLoad(app.getPage());
    expect(app.getPage().initialUrl).toBe(postUrl);
  });

  test("Back after a sign-in that ends on the composer loads the post", async () => {
    const app = await openLoadedSession({ platformId: "x", url: "https://x.com/search?q=rye" });
    app.commitUrl(postUrl);
    app.commitUrl("https://x.com/i/flow/login");
    app.emitEvent({ type: "refused", url: composerUrl });
    app.webSession.leaveNotice();
    expect(app.getPage().initialUrl).toBe(postUrl);
  });
});

test("expiry closes an open dialog", async () => {
  const app = await openLoadedSession();
  app.webSession.setDialog("query");
  app.clock.advanceTime(MINUTE_MS);
  expect(app.webSession.state.getState().dialog).toBeUndefined();
});

test("Timed browsing from a topic asks for it again after a kill", async () => {
  const app = await (await openLoadedSession({ routeId: "timed" })).relaunchApp();
  expect(app.getSession().routeId).toBe("timed");
  expect(app.webSession.state.getState().page).toBeUndefined();
});
