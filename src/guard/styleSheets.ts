// A strict CSP voids <style> elements and style attributes, but not adopted style sheets.
import { tryCall, type StyleRoot } from "./dom";
import { addRootVisitor } from "./roots";

type RootFilter = (root: StyleRoot) => boolean;

const rootFilters = new Map<CSSStyleSheet, RootFilter>();

const getSheets = (root: StyleRoot) =>
  [...rootFilters].flatMap(([sheet, appliesTo]) =>
    sheet.cssRules.length && appliesTo(root) ? sheet : [],
  );

/** `declarations` are separated by semicolons, and each becomes important. */
export const buildRule = (selector: string, declarations: string) => {
  const rule = `${selector}{${declarations.replace(/;|$/g, "!important;")}}`;
  // An important declaration in a layer outranks the page's unlayered ones at any specificity.
  return "CSSLayerBlockRule" in window ? `@layer errand{${rule}}` : rule;
};

/** Returns the function that replaces the sheet's rules. `visitAllRoots` adopts a non-empty sheet. */
export const createSheet = (appliesTo: RootFilter) => {
  const sheet = new CSSStyleSheet();
  let currentText = "";
  rootFilters.set(sheet, appliesTo);
  return (rules: string[]) => {
    // Rewriting a sheet invalidates the style of the whole page.
    if (rules.join() === currentText) return;
    currentText = rules.join();
    sheet.replaceSync("");
    // A selector that the engine rejects loses only its own rule.
    for (const rule of rules) tryCall(() => sheet.insertRule(rule));
  };
};

export const installStyleSheets = () => {
  const property = "adoptedStyleSheets";
  // Every assignment, the page's included, keeps the guard's sheets at the end of the list.
  for (const { prototype } of [Document, ShadowRoot]) {
    const setSheets = Object.getOwnPropertyDescriptor(prototype, property)?.set;
    Object.defineProperty(prototype, property, {
      set(this: StyleRoot, sheets: CSSStyleSheet[]) {
        const pageSheets = [...sheets].filter((sheet) => !rootFilters.has(sheet));
        setSheets?.call(this, [...pageSheets, ...getSheets(this)]);
      },
    });
  }
  addRootVisitor((root) => {
    const adoptedSheets = root[property];
    if (getSheets(root).some((sheet) => !adoptedSheets.includes(sheet))) {
      root[property] = adoptedSheets;
    }
  });
};
