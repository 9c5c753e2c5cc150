/** An HTTP(S) URL in the normal form that patterns are matched against. */
export interface ParsedUrl {
  href: string;
  /** Lower case, without port or trailing dot. */
  host: string;
  /** ASCII escapes decoded, without empty segments or trailing slash. The root is "". */
  path: string;
  /** The query string with its "?", or "". */
  search: string;
}

// A plain host, then printable ASCII without a backslash: the form that web views report.
const SERIALIZED_URL = /^https?:\/\/[a-z][a-z\d.-]*\/[!-[\]-~]*$/;
const POSSIBLE_DOT_SEGMENT = /\/(\.|%2e)/i;

const HREF_PARTS = /^https?:\/\/(?:[^/@]*@)?(\[.*?\]|[^/:]+)[:\d]*(\/[^?#]*)([^#]*)/;

// Printable ASCII except "/", which would split a segment.
const ASCII_ESCAPE = /%(?!2f)[2-7][\da-f]/gi;

// Patterns only distinguish leading segments, so a longer path cannot change a verdict.
const MAX_PATH_LENGTH = 512;

const LONG_URL_LENGTH = 2048;

/** Returns undefined if `text` is not a valid HTTP(S) URL. */
export function parseUrl(text: string, baseUrl?: string): ParsedUrl | undefined {
  const href = serializeUrl(text, baseUrl);
  const parts = HREF_PARTS.exec(href);
  if (!parts) return undefined;
  const [, hostname = "", pathname = "", search = ""] = parts;
  return { href, host: normalizeHost(hostname), path: normalizePath(pathname), search };
}

/** Returns "" if `text` is not a valid URL. */
function serializeUrl(text: string, baseUrl?: string): string {
  // Android allows a load that is not judged in 250 ms, and Expo's URL class is slow on long input.
  if (SERIALIZED_URL.test(text) && !POSSIBLE_DOT_SEGMENT.test(text)) return text;
  try {
    return new URL(decodePlusSigns(text), baseUrl).href;
  } catch {
    return "";
  }
}

/** Expo's query parser takes quadratic time in the count of "+", but not of the spaces they encode. */
function decodePlusSigns(text: string): string {
  if (text.length < LONG_URL_LENGTH) return text;
  return text.replace(/\?[^#]*/, (search) => search.replace(/\+/g, " "));
}

/** Returns the trimmed values of `key`. An absent key counts as one empty value. */
export function getQueryValues({ search }: ParsedUrl, key: string): string[] {
  const values = new URLSearchParams(decodePlusSigns(search)).getAll(key);
  return values.length > 0 ? values.map((value) => value.trim()) : [""];
}

function normalizeHost(hostname: string): string {
  // Browsers map full-width letters to ASCII and drop invisible ones; Expo's URL class does not.
  const mappedHost = /[^!-~]/.test(hostname)
    ? hostname
        .normalize("NFKC")
        .toLowerCase()
        .replace(/[\xad\u200b\u2060\ufeff]/g, "")
    : hostname;
  return removeSuffix(mappedHost, ".");
}

function normalizePath(pathname: string): string {
  const path = removeSuffix(pathname.replace(/\/\/+/g, "/").slice(0, MAX_PATH_LENGTH), "/");
  return path.includes("%") ? path.replace(ASCII_ESCAPE, decodeURIComponent) : path;
}

function removeSuffix(text: string, suffix: string): string {
  return text.endsWith(suffix) ? text.slice(0, -suffix.length) : text;
}
