import { runInNewContext } from "node:vm";

import * as fc from "fast-check";

import { ROUTE_IDS } from "@/constants/routes";
import { GUARD_HANDLE_KEY } from "@/lib/guardProtocol";
import { buildGuardCommand, buildGuardScript, getDefaultHideRules } from "@/lib/guardScript";
import { PLATFORMS } from "@/platforms";

const shelfRule = { id: "shelf-id", name: "Shelf name", targets: [".shelf"] };
const adRule = { id: "ads", name: "Ads", targets: [".ad"], isAdFilter: true };
const platform = {
  ...PLATFORMS[0],
  feedContainers: ["#home-feed"],
  hideRules: [shelfRule, adRule],
};

function buildScript(hideRules) {
  return buildGuardScript({ platform, purpose: "search", hideRules });
}

/** Evaluates `script` where a guard is already running, and returns its handler's calls. */
function runWithGuard(script) {
  const handler = jest.fn();
  runInNewContext(script, { window: { [Symbol.for(GUARD_HANDLE_KEY)]: handler } });
  return handler.mock.calls;
}

test.each(PLATFORMS)("the script for $id is at most 16,000 bytes with every rule on", (adapter) => {
  for (const purpose of ROUTE_IDS) {
    const script = buildGuardScript({ platform: adapter, purpose, hideRules: adapter.hideRules });
    expect(Buffer.byteLength(script)).toBeLessThanOrEqual(16_000);
  }
});

test("ships a rule's selectors without its name or id", () => {
  expect(buildScript([shelfRule])).toContain(".shelf");
  expect(buildScript([shelfRule])).not.toMatch(/shelf-id|Shelf name/);
});

test("ships only the feed containers when every hide rule is off", () => {
  expect(buildScript([])).toContain("#home-feed");
  expect(buildScript([])).not.toContain(".shelf");
});

test("keeps replacement patterns and quotes in a selector intact", () => {
  const selector = `a[href$='$&,"hosts":\\']`;
  expect(buildScript([{ targets: [selector] }])).toContain(JSON.stringify(selector));
});

test("a repeated script only calls the running guard", () => {
  expect(runWithGuard(buildScript([]))).toEqual([[]]);
});

test("the default hide rules exclude ad filters", () => {
  expect(getDefaultHideRules(platform)).toEqual([shelfRule]);
});

test("a command does nothing where no guard runs", () => {
  expect(runInNewContext(buildGuardCommand({ type: "suspend" }), { window: {} })).toBe(true);
});

test("a command delivers any URL as data", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (url) => {
      const command = { type: "open", url };
      expect(runWithGuard(buildGuardCommand(command))).toEqual([[command]]);
    }),
  );
});
