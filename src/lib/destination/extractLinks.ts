import { parseUrl } from "@/lib/urlPolicy/parseUrl";
import type { Platform } from "@/types/platform";

import { convertFullWidth } from "./cleanInput";
import { findPlatformByUrl } from "./platformHosts";

// Quotes, general and CJK punctuation, symbols and emoji end a link even without a space.
const LINK_DELIMITERS = /["<>`«»，！；（）\u2010-\u2bff\u3001-\u3004\u3008-\u301f\ud800-\udfff]/g;

// CJK share text continues straight after a link's id. A name can also mix both scripts.
const WORD_BEFORE_CJK_TEXT = /\b[\w-]+(?=[\u3040-\u9fff\uac00-\ud7af])/g;

const MARKDOWN_LINK_JOINT = /\]\(/g;
const SPACED_SCHEME = /(https?) ?: ?\/ ?\/ ?/gi;
const SPACED_HOST = /:\/\/[\w-]+(?: ?\. ?[\w-]+)+(?= ?\/)/g;
const SPACE_BEFORE_PATH = / (?=[/?][\w@])/g;
const WORD_BEFORE_SCHEME = /([\w@:.-])(?=https?:\/\/)/gi;
const LAST_WORD_AFTER_SLASH = /\b\/ ([\w-]+)(?=\S*$)/;

// A candidate includes "@" and ":", so that "ann@x.com" and "site:x.com/ann" stay single words.
const LINK_CANDIDATE = /https?:\/\/\S+|[\w@-][\w@:.-]*(?:[/?]\S*)?/gi;
const APP_LINK = /^(?!https?:)[a-z][a-z\d+.-]*:\/\/\S*$/i;

/** Generated ids are long and have digits or inner capitals; most words have neither. */
function isLikelyId(word: string): boolean {
  return word.length >= 6 && /\d|[a-z][A-Z]/.test(word);
}

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Removes sentence punctuation, and closing parentheses that the link itself did not open. */
function trimTrailingPunctuation(link: string): string {
  let unmatchedCount = countOccurrences(link, ")") - countOccurrences(link, "(");
  let endIndex = link.length;
  for (; endIndex > 0; endIndex--) {
    const character = link.charAt(endIndex - 1);
    if (character === ")" && unmatchedCount > 0) unmatchedCount--;
    else if (!".,;:!?'*]}".includes(character)) break;
  }
  return link.slice(0, endIndex);
}

/** Without a scheme, "node.js" and the "x.com" of "x.com outage" are words, not links. */
function isSchemelessLink(
  candidate: string,
  isWholeInput: boolean,
  platforms: Platform[],
): boolean {
  if (!/^[\w-]+\.[\w.-]+([/?]|$)/.test(candidate)) return false;
  if (isWholeInput && /^www\./i.test(candidate)) return true;
  const hasPath = /\/./.test(candidate);
  return (isWholeInput || hasPath) && Boolean(findPlatformByUrl(platforms, `https://${candidate}`));
}

/** Upgrades `link` to HTTPS and removes its credentials. Undefined if it is not a valid URL. */
function normalizeLink(link: string): string | undefined {
  const parsedUrl = parseUrl(link);
  if (!parsedUrl) return undefined;
  const { href, host } = parsedUrl;
  return href.replace(/^https?:\/\/[^/]*?(?=(:\d+)?\/)/, () => `https://${host}`);
}

/** Rewrites `text` so that each link has spaces around it and none inside. */
function separateLinks(text: string): string {
  return convertFullWidth(text.replace(LINK_DELIMITERS, " "))
    .replace(MARKDOWN_LINK_JOINT, " ")
    .replace(SPACED_SCHEME, "$1://")
    .replace(SPACED_HOST, (host) => host.replace(/ /g, ""))
    .replace(SPACE_BEFORE_PATH, "")
    .replace(LAST_WORD_AFTER_SLASH, (match, word: string) =>
      isLikelyId(word) ? `/${word}` : match,
    )
    .replace(WORD_BEFORE_SCHEME, "$1 ")
    .replace(WORD_BEFORE_CJK_TEXT, (word) => (isLikelyId(word) ? `${word} ` : word))
    .trim();
}

/** Returns the absolute URLs of the links in `text`, which has been through `cleanInput`. */
export function extractLinks(text: string, platforms: Platform[]): string[] {
  const linkText = separateLinks(text);
  if (APP_LINK.test(linkText)) return [linkText];

  return (linkText.match(LINK_CANDIDATE) ?? []).flatMap((match) => {
    const candidate = trimTrailingPunctuation(match);
    if (/^https?:/i.test(candidate)) return normalizeLink(candidate) ?? [];
    if (!isSchemelessLink(candidate, match === linkText, platforms)) return [];
    return normalizeLink(`https://${candidate}`) ?? [];
  });
}
