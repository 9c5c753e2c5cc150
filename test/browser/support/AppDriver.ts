import { expect } from "@playwright/test";

import { MINUTE_MS } from "@/constants/time";
import { PLATFORMS } from "@/platforms";

import { TEST_LOGIN } from "../../../dev/practice/testLogin";
import {
  buildPlatformPref,
  buildProfile,
  buildSettings,
  PRO_ENTITLEMENT,
  START_TIME,
  toStorageEntries,
} from "../../support/records";

export const FEED_NOTICE = "This leads to a feed — not part of your purpose";

/** Drives the app, the simulated phone and the site inside the web view. */
export class AppDriver {
  constructor(page, { appOrigin, host, siteOverrides }) {
    Object.assign(this, { page, host, siteOverrides, url: `${appOrigin}/?hostPort=${host.port}` });
  }

  /** Starts at `START_TIME` on a storage that holds only `entries`. */
  async install({ entries = [], device = {} } = {}) {
    const state = { clockOffsetMs: START_TIME - Date.now(), ...device };
    await this.page.addInitScript(
      (initialEntries) => {
        if (sessionStorage.getItem("seeded")) return;
        sessionStorage.setItem("seeded", "true");
        for (const [key, value] of initialEntries) localStorage.setItem(key, value);
      },
      [...entries, ["errand-dev", JSON.stringify({ state, version: 0 })]],
    );
    await this.page.goto(this.url);
  }

  /** Starts on Home, with every platform enabled. */
  async launch({ isPro = false, settings, device, entries = [], ...records } = {}) {
    const seededEntries = toStorageEntries({
      settings: buildSettings(settings),
      platformPrefs: PLATFORMS.map(({ id }) => buildPlatformPref(id)),
      profiles: PLATFORMS.map(({ id }) => buildProfile(id)),
      ...(isPro && { entitlement: PRO_ENTITLEMENT }),
      ...records,
    });
    const purchase = isPro ? { ...PRO_ENTITLEMENT, isOnDevice: true } : null;
    await this.install({
      entries: [...seededEntries, ...entries],
      device: { purchase, ...device },
    });
    await expect(this.page.getByTestId("home")).toBeVisible();
  }

  restart = () => this.page.reload();

  /** A string matches the whole accessible name. */
  getControl = (role, name) => this.page.getByRole(role, { name, exact: true });
  /** Matches the start of a name that goes on with a note or tags. */
  getRow = (role, title) => this.page.getByRole(role, { name: new RegExp(`^${title}`) });
  getText = (text) => this.page.getByText(text).filter({ visible: true });
  getField = (label) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });

  /** Where a name repeats, the last is the topmost: a dialog's or a notice's. */
  tapButton = (name) => this.getControl("button", name).last().click();
  tapRow = (title) => this.getRow("button", title).click();
  openTab = (name) => this.getControl("tab", name).click();

  expectHeading = (name) => expect(this.getControl("heading", name)).toBeVisible();

  skipMinutes = (minutes) => this.page.evaluate((ms) => phone.skipTime(ms), minutes * MINUTE_MS);
  leaveForMinutes = (minutes) =>
    this.page.evaluate((ms) => phone.leaveApp(ms), minutes * MINUTE_MS);
  pressBack = () => this.page.evaluate(() => phone.pressBack());
  setDevice = (changes) =>
    this.page.evaluate((state) => void phone.deviceState.setState(state), changes);
  getOpenedLinks = () => this.page.evaluate(() => phone.deviceState.getState().openedLinks);
  getBlockedTokens = () => this.page.evaluate(() => phone.getBlockedTokens());
  getScheduledNotifications = () =>
    this.page.evaluate(() => phone.notificationState.getState().scheduled);
  dumpStorage = () => this.page.evaluate(() => JSON.stringify(localStorage));

  async submitSearch(platformName, query) {
    await this.tapButton(platformName);
    await this.submitQuery(query);
  }

  async submitQuery(query) {
    await this.getField("What are you looking for?").fill(query);
    await this.page.keyboard.press("Enter");
  }

  async startSearch(platformName, query = "sourdough") {
    await this.submitSearch(platformName, query);
    await this.expectSitePage("results");
  }

  async choosePurpose(platformName, purposeName) {
    await this.tapButton(platformName);
    await this.getRow("radio", purposeName).click();
  }

  async startPurpose(platformName, purposeName) {
    await this.choosePurpose(platformName, purposeName);
    await this.tapButton(
      purposeName === "Timed browsing" ? "Start browsing" : `Open ${purposeName}`,
    );
  }

  async startTimedBrowsing(minutes) {
    await this.choosePurpose("Instagram", "Timed browsing");
    await this.getField("Minutes").fill(String(minutes));
    await this.tapButton("Start browsing");
    await this.expectSitePage("following");
  }

  /** The page inside the web view. */
  get site() {
    return this.host.getPage();
  }

  getSiteElements = (marker) => this.site.locator(`[data-practice=${marker}]`);
  getVisibleSiteElements = (marker) => this.getSiteElements(marker).filter({ visible: true });
  tapSiteElement = (marker) =>
    this.getVisibleSiteElements(marker).first().click({ noWaitAfter: true });
  overrideSite = (pattern, respond) => this.siteOverrides.push({ pattern, respond });

  /** Waits until the site shows a page of this kind and the app has uncovered it. */
  async expectSitePage(kind) {
    const isShown = () =>
      this.site
        ?.locator(`[data-practice-page=${kind}]`)
        .isVisible()
        .catch(() => false);
    await expect.poll(isShown, { message: `site page "${kind}"`, intervals: [50] }).toBe(true);
    await expect(this.page.getByTestId("session-cover")).toBeHidden();
  }

  /** Signs in through the site's own link, on a site that then returns to the same page. */
  async signIn(pageKind) {
    await this.tapSiteElement("sign-in-link");
    await this.submitSignIn();
    await this.expectSitePage(pageKind);
  }

  async submitSignIn() {
    await this.expectSitePage("sign-in");
    await this.site.locator("[name=username]").fill(TEST_LOGIN.username);
    await this.site.locator("[name=password]").fill(TEST_LOGIN.password);
    await this.site.keyboard.press("Enter");
  }
}
