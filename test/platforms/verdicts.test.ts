// All expected verdicts are model-labelled. None was checked against a live site.
import { readFileSync } from "node:fs";
import path from "node:path";

import { ROUTE_IDS } from "@/constants/routes";
import { PLATFORMS } from "@/platforms";

import { MODEL_LABELLED_URLS } from "./modelLabelledUrls";
import { POLICIES } from "./policies";

test.each(MODEL_LABELLED_URLS)(
  "$platformId, $purpose: $url is $expected",
  ({ platformId, purpose, url, expected }) => {
    for (const routeId of purpose === "*" ? ROUTE_IDS : [purpose]) {
      expect(POLICIES[platformId][routeId](url).kind).toBe(expected);
    }
  },
);

describe.each(PLATFORMS)("URL shapes of $name", ({ id }) => {
  const shapes = JSON.parse(readFileSync(path.join(__dirname, `urlShapes/${id}.json`), "utf8"));

  function testVerdicts(description, urls, getExpected) {
    for (const url of urls) {
      test(`${url} is ${description}`, () => {
        const absoluteUrl = url.startsWith("/") ? shapes.origin + url : url;
        const verdicts = ROUTE_IDS.map((purpose) => [purpose, POLICIES[id][purpose](absoluteUrl)]);
        expect(verdicts).toMatchObject(ROUTE_IDS.map((purpose) => [purpose, getExpected(purpose)]));
      });
    }
  }

  testVerdicts("a sign-in page", shapes.signIn, () => ({ kind: "allow", isSignIn: true }));
  testVerdicts("allowed", shapes.allow, () => ({ kind: "allow", isSignIn: false }));
  testVerdicts("a feed", shapes.feed, () => ({ kind: "feed" }));
  testVerdicts("external", shapes.external, () => ({ kind: "external" }));
  testVerdicts("an app link", shapes.app, () => ({ kind: "app" }));
  testVerdicts("a feed outside Timed browsing", shapes.followedFeed, (purpose) => ({
    kind: purpose === "timed" ? "allow" : "feed",
  }));

  for (const [url, itemId] of Object.entries(shapes.single)) {
    testVerdicts(`the single item ${itemId}`, [url], () => ({ kind: "single", itemId }));
  }

  for (const [routeIdList, urls] of Object.entries(shapes.purposes)) {
    const routeIds = routeIdList.split(",");
    testVerdicts(`a page of ${routeIdList}`, urls, (purpose) =>
      routeIds.includes(purpose) ? { kind: "allow" } : { kind: "purpose", routeId: routeIds[0] },
    );
  }
});
