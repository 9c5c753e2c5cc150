import { readFileSync } from "node:fs";
import path from "node:path";

export const MODEL_LABELLED_TSV = readFileSync(
  path.join(__dirname, "modelLabelledUrls.tsv"),
  "utf8",
);

/** A `purpose` of "*" means every purpose. */
export const MODEL_LABELLED_URLS = MODEL_LABELLED_TSV.trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => {
    const [platformId, purpose, url, expected] = line.split("\t");
    return { platformId, purpose, url, expected };
  });
