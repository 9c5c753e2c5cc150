import { parseUrl } from "@/lib/urlPolicy/parseUrl";
import { compileGlobs } from "@/lib/urlPolicy/pattern";
import type { Platform } from "@/types/platform";

/** Finds the platform that owns the host of `url`. Identity providers' hosts do not count. */
export function findPlatformByUrl(platforms: Platform[], url: string): Platform | undefined {
  const host = parseUrl(url)?.host;
  return host ? platforms.find(({ hosts }) => compileGlobs(hosts).test(host)) : undefined;
}

/** Finds the entry of `platform.profileDomains` that `url` is on. */
export function findProfileDomain(platform: Platform, url: string): string | undefined {
  const host = parseUrl(url)?.host;
  return platform.profileDomains?.find((domain) => host === domain || host?.endsWith(`.${domain}`));
}

/** Moves `url` to `profileDomain`, provided that both are in `platform.profileDomains`. */
export function applyProfileDomain(
  platform: Platform,
  url: string,
  profileDomain: string | undefined,
): string {
  if (!profileDomain || !platform.profileDomains?.includes(profileDomain)) return url;
  const parsedUrl = parseUrl(url);
  const currentDomain = findProfileDomain(platform, url);
  if (!parsedUrl || !currentDomain) return url;
  const movedUrl = new URL(url);
  movedUrl.hostname = parsedUrl.host.slice(0, -currentDomain.length) + profileDomain;
  return movedUrl.href;
}
