import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROUTE_IDS } from "@/constants/routes";
import { findPlatformByUrl } from "@/lib/destination";
import { findPlatform, getPlatform, getRoute, PLATFORMS } from "@/platforms";

import { generateModule } from "../../scripts/generators/glyphs";
import { POLICIES } from "./policies";

const ADAPTER_DIRECTORY = path.join(__dirname, "../../src/platforms");

const adapterSource = readdirSync(ADAPTER_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith(".ts"))
  .map((fileName) => readFileSync(path.join(ADAPTER_DIRECTORY, fileName), "utf8"))
  .join("\n");

const documentedRows = readFileSync(path.join(__dirname, "../../docs/platforms.md"), "utf8")
  .split("\n")
  .map((line) =>
    line
      .split("|")
      .slice(1, -1)
      .map((cell) => cell.trim()),
  );

function listMessages({ routes, hideRules }) {
  return [
    ...routes.flatMap((route) => [
      route.description,
      route.betaReason,
      route.unavailableReason,
      route.emptyQueryLabel,
    ]),
    ...hideRules.map(({ name }) => name),
  ].filter(Boolean);
}

test("the platforms are listed in display order", () => {
  expect(PLATFORMS.map(({ id }) => id).join(" ")).toBe(
    "instagram youtube tiktok threads facebook xiaohongshu reddit x pinterest naver snapchat linkedin",
  );
});

test("findPlatform returns undefined for an unknown id", () => {
  expect(findPlatform("constructor")).toBeUndefined();
});

test("getPlatform names an unknown id in its error", () => {
  expect(() => getPlatform("myspace")).toThrow('"myspace"');
});

test("getRoute finds a route by id", () => {
  expect(getRoute(getPlatform("reddit"), "post").url).toBe("https://www.reddit.com/submit");
});

test("only YouTube has an ad filter", () => {
  const platforms = PLATFORMS.filter(({ hideRules }) => hideRules.some((rule) => rule.isAdFilter));
  expect(platforms.map(({ id }) => id)).toEqual(["youtube"]);
});

describe.each(PLATFORMS)("$name", (platform) => {
  const policies = POLICIES[platform.id];
  const listVerdicts = (url) => ROUTE_IDS.map((purpose) => policies[purpose](url));

  test("has six routes, of which only Search and Timed browsing are free", () => {
    expect(platform.routes.map(({ id, tier }) => `${id} ${tier}`)).toEqual([
      "search free",
      "timed free",
      "messages pro",
      "notifications pro",
      "post pro",
      "profile pro",
    ]);
  });

  test("starts no route at homeUrl", () => {
    expect(platform.routes.map(({ url }) => url)).not.toContain(platform.homeUrl);
  });

  test("allows each route's start page", () => {
    for (const { id, url } of platform.routes.filter((route) => route.url)) {
      expect([url, policies[id](url).kind]).toEqual([url, "allow"]);
    }
  });

  test("has a start page for a Pro route exactly if it is available", () => {
    for (const { id, url, status } of platform.routes.filter(({ tier }) => tier === "pro")) {
      expect([id, url === null]).toEqual([id, status === "unavailable"]);
    }
  });

  test("gives a reason for each Beta or unavailable route", () => {
    for (const route of platform.routes) {
      expect(Boolean(route.betaReason)).toBe(route.status === "beta");
      expect(Boolean(route.unavailableReason)).toBe(route.status === "unavailable");
    }
  });

  test("blocks homeUrl in every purpose", () => {
    expect(listVerdicts(platform.homeUrl)).toEqual(ROUTE_IDS.map(() => ({ kind: "feed" })));
  });

  test("allows signInUrl in every purpose", () => {
    expect(listVerdicts(platform.signInUrl)).toEqual(
      ROUTE_IDS.map(() => ({ kind: "allow", isSignIn: true })),
    );
  });

  test("cancels its deep link and store pages", () => {
    const urls = [platform.deepLink, platform.storeUrls.ios, platform.storeUrls.android];
    expect(urls.map((url) => policies.search(url).kind)).toEqual(["app", "app", "app"]);
  });

  test("is the only owner of its home page", () => {
    const owners = PLATFORMS.filter((other) => findPlatformByUrl([other], platform.homeUrl));
    expect(owners).toEqual([platform]);
  });

  test("has unique hide rule ids", () => {
    const ids = platform.hideRules.map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
  });

  test("has a valid rulesDate", () => {
    expect(new Date(platform.rulesDate).toISOString().slice(0, 10)).toBe(platform.rulesDate);
  });

  test("marks every message for extraction", () => {
    const unmarked = listMessages(platform).filter(
      (text) => !adapterSource.includes(`/* i18n */ "${text}"`),
    );
    expect(unmarked).toEqual([]);
  });

  test("has no ICU syntax characters in its messages", () => {
    expect(listMessages(platform).filter((text) => /[{}#'<>]/.test(text))).toEqual([]);
  });

  test("has a generated glyph", () => {
    expect(generateModule()).toMatch(
      new RegExp(`"${platform.id}": {\\s+"path": "[Mm].+",\\s+"viewBox": "0 0 `),
    );
  });

  test("matches its row of the routes table in docs/platforms.md", () => {
    const statuses = platform.routes.map(({ status, layout }) =>
      layout === "desktop" ? `${status}, desktop` : status,
    );
    expect(documentedRows.find(([name]) => name === platform.name)).toEqual([
      platform.name,
      ...statuses,
    ]);
  });
});
