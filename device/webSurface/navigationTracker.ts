import type { SurfaceEvent } from "@/services/webSurface";

import {
  getWebOrigin,
  isAllowedInSubframe,
  isBlankUrl,
  isFragmentNavigation,
  type NavigationRequest,
} from "./requestRules";
import type { SurfaceChannel } from "./surfaceChannel";

type FailureKind = Extract<SurfaceEvent, { type: "failed" }>["kind"];

/** The main frame's load state, and the transitions that iOS and Android have in common. */
export class NavigationTracker {
  /** The committed document's URL. */
  documentUrl: string | null = null;
  /** The URL of the last allowed request, until a document commits. */
  uncommittedUrl: string | null = null;
  private canGoBack = false;

  constructor(private readonly channel: SurfaceChannel) {}

  /** No answer of `shouldAllow` lets the main frame load a scheme other than http(s). */
  canLoad(url: string): boolean {
    return getWebOrigin(url) !== null && this.channel.shouldAllow(url);
  }

  /** Returns whether `request` may proceed, and reports a main-frame refusal. */
  checkRequest({ url, isTopFrame }: NavigationRequest): boolean {
    if (isTopFrame === false) return isAllowedInSubframe(url);
    if (this.canLoad(url)) return true;
    if (!isBlankUrl(url)) this.channel.queueEvent({ type: "refused", url });
    return false;
  }

  startLoad(request: NavigationRequest): void {
    if (this.documentUrl !== null && isFragmentNavigation(request, this.documentUrl)) return;
    this.uncommittedUrl = request.url;
    this.channel.queueEvent({ type: "loadstart", url: request.url });
  }

  commitLoad(url: string, canGoBack: boolean): void {
    this.uncommittedUrl = null;
    this.reportUrl(url, canGoBack);
  }

  endLoad(): void {
    this.channel.queueEvent({ type: "loadend" });
  }

  failLoad(kind: FailureKind): void {
    this.channel.queueEvent({ type: "failed", kind });
  }

  /** Skips repeats, because some sites call replaceState on every scroll. */
  reportUrlIfChanged(url: string, canGoBack: boolean): void {
    if (url !== this.documentUrl || canGoBack !== this.canGoBack) this.reportUrl(url, canGoBack);
  }

  private reportUrl(url: string, canGoBack: boolean): void {
    if (isBlankUrl(url)) return;
    this.documentUrl = url;
    this.canGoBack = canGoBack;
    this.channel.queueEvent({ type: "url", url, canGoBack });
  }

  /** `senderUrl` is the sending frame's URL on iOS, and its origin on Android. */
  reportMessage(senderUrl: string, data: string): void {
    const origin = getWebOrigin(senderUrl);
    if (origin === null) return;
    this.channel.queueEvent({ type: "message", origin, data });
    // Android runs no timers in the background, where the guard still acknowledges commands.
    this.channel.flushEvents();
  }
}
