/** An HTTP(S) URL in the normal form that patterns are matched against. */
export interface ParsedUrl {
  url: URL;
  /** Lower case, without port or trailing dot. */
  host: string;
  /** ASCII escapes decoded, without empty segments or trailing slash. The root is "". */
  path: string;
}

// Patterns only distinguish leading segments, so a longer path cannot change a verdict.
const MAX_PATH_LENGTH = 512;

// Printable ASCII except "/", which would split a segment.
const ASCII_ESCAPE = /%(?!2f)[2-7][\da-f]/gi;

/** Returns undefined if `text` is not a valid HTTP(S) URL. */
export function parseUrl(text: string, baseUrl?: string): ParsedUrl | undefined {
  let url: URL;
  try {
    url = new URL(text, baseUrl);
  } catch {
    return undefined;
  }
  if (url.protocol !== "https:" && url.protocol !== "http:") return undefined;

  // Browsers map full-width host names to ASCII; the URL class that Expo installs does not.
  const host = url.hostname.normalize("NFKC");
  const path = url.pathname
    .replace(/\/\/+/g, "/")
    .slice(0, MAX_PATH_LENGTH)
    .replace(ASCII_ESCAPE, decodeURIComponent);
  return { url, host: removeSuffix(host, "."), path: removeSuffix(path, "/") };
}

function removeSuffix(text: string, suffix: string): string {
  return text.endsWith(suffix) ? text.slice(0, -suffix.length) : text;
}
