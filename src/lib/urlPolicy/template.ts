/** Replaces the one `{placeholder}` of `template` with `value`, percent-encoded. */
export function fillUrlTemplate(template: string, value: string): string {
  // A colon is valid in a path and a query, and permalinks spell URNs with it.
  return template.replace(/\{\w+\}/, encodeURIComponent(value).replace(/%3A/g, ":"));
}
