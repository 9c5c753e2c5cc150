import { expect, test } from "@playwright/test";

import { buildGuardScript } from "@/lib/guardScript";
import { createUrlPolicy, isAllowedVerdict } from "@/lib/urlPolicy";
import { PLATFORMS } from "@/platforms";

import * as pageModules from "./pages";

const PAGES = new Map(Object.entries(pageModules));

/** Runs in the page. Lists the marked elements in the wrong state, and the targets that matched. */
function inspectPage(targets) {
  const shadowRoots = [...document.querySelectorAll("*")].flatMap(
    ({ shadowRoot }) => shadowRoot ?? [],
  );
  const queryAll = (selector) =>
    [document, ...shadowRoots].flatMap((root) => [...root.querySelectorAll(selector)]);
  const isVisible = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    element.getBoundingClientRect().height > 0;

  const wrongElements = [
    ...queryAll("[data-hide]").filter(isVisible),
    ...queryAll("[data-keep]").filter((element) => !isVisible(element)),
    ...queryAll("[data-unlock]").filter(
      (element) => getComputedStyle(element).overflowY === "hidden",
    ),
  ];
  return {
    wrongElements: wrongElements.map(({ outerHTML }) => outerHTML),
    matchedTargets: targets.filter(({ ruleId, selector, shadowHost }) =>
      queryAll(selector).some(
        (element) =>
          (element.dataset.hide ?? element.dataset.unlock) === ruleId &&
          element.getRootNode().host?.localName === shadowHost,
      ),
    ),
  };
}

/** Runs in the page. */
function appendHtml(html) {
  const container = document.createElement("section");
  container.setHTMLUnsafe(html);
  document.body.append(container);
}

function listTargets({ hideRules, feedContainers }) {
  return [...hideRules, { id: "feed-containers", targets: feedContainers }].flatMap(
    ({ id, targets }) =>
      targets.map((target) => ({
        ruleId: id,
        ...(typeof target === "string" ? { selector: target } : target),
      })),
  );
}

function buildDocument(platform, url, html) {
  const route = platform.routes.find(({ id }) =>
    isAllowedVerdict(createUrlPolicy(platform, id)(url)),
  );
  const script = buildGuardScript({ platform, purpose: route.id, hideRules: platform.hideRules });
  return `<!doctype html><meta charset="utf-8"><script>${script}</script>${html}`;
}

for (const platform of PLATFORMS) {
  test(`${platform.name}: every rule hides its targets, late ones too, and nothing else`, async ({
    page,
  }) => {
    const pages = PAGES.get(platform.id);
    const targets = listTargets(platform);
    const matchedTargets = [];
    await page.route("**/*", (route) => {
      const url = route.request().url();
      const body = url in pages ? buildDocument(platform, url, pages[url]) : "";
      return route.fulfill({ contentType: "text/html", body });
    });

    for (const [url, html] of Object.entries(pages)) {
      await page.goto(url);
      const initialState = await page.evaluate(inspectPage, targets);
      expect(initialState.wrongElements, `initial elements of ${url}`).toEqual([]);
      matchedTargets.push(...initialState.matchedTargets);

      await page.evaluate(appendHtml, html);
      const finalState = await page.evaluate(inspectPage, targets);
      expect(finalState.wrongElements, `late elements of ${url}`).toEqual([]);
    }
    expect(matchedTargets, "targets with a test element").toEqual(expect.arrayContaining(targets));
  });
}
