import type { WebView } from "react-native-webview";

import type { SurfaceEvent, WebSurfaceProps } from "@/services/webSurface";

type SurfaceCallbacks = Pick<WebSurfaceProps, "shouldAllow" | "onEvent">;

function isDocumentEvent(event: SurfaceEvent): boolean {
  return event.type === "url" || event.type === "loadend";
}

/** Carries commands to the native view, and queued events to the latest callback props. */
export class SurfaceChannel {
  private webView: WebView | null = null;
  private queuedEvents: SurfaceEvent[] = [];
  private isOpen = false;

  constructor(
    private readonly script: string,
    private callbacks: SurfaceCallbacks,
  ) {}

  setWebView(webView: WebView | null): void {
    this.webView = webView;
  }

  setCallbacks(callbacks: SurfaceCallbacks): void {
    this.callbacks = callbacks;
  }

  open(): void {
    this.isOpen = true;
  }

  /** Drops queued and later events, such as the process termination that iOS reports on teardown. */
  close(): void {
    this.isOpen = false;
    this.queuedEvents = [];
  }

  goBack(): void {
    this.webView?.goBack();
  }

  runScript(script: string): void {
    // iOS logs an error unless the completion value is serializable.
    this.webView?.injectJavaScript(`${script}\n;true;`);
  }

  /** iOS only. Deferred, so that the request which this load replaces is answered first. */
  loadUrl(url: string): void {
    setTimeout(() => this.webView?.loadUrl(url), 0);
  }

  shouldAllow(url: string): boolean {
    try {
      return this.callbacks.shouldAllow(url);
    } catch {
      // An unanswered request hangs on iOS, and is allowed after a timeout on Android.
      return false;
    }
  }

  /** Defers `event`, because Android blocks its UI thread until a request is answered. */
  queueEvent(event: SurfaceEvent): void {
    if (!this.isOpen) return;
    if (this.queuedEvents.length === 0) setTimeout(() => this.flushEvents(), 0);
    this.queuedEvents.push(event);
  }

  discardDocumentEvents(): void {
    this.queuedEvents = this.queuedEvents.filter((event) => !isDocumentEvent(event));
  }

  flushEvents(): void {
    const events = this.queuedEvents.splice(0);
    for (const event of events) this.callbacks.onEvent(event);
    if (events.some(isDocumentEvent)) this.runScript(this.script);
  }
}
