export interface WebStandInConfig {
  /** The host's WebSocket URL, such as "ws://127.0.0.1:8082". */
  hostUrl: string;
  /** A view reads `isOffline` for each request, and `isAndroidLike` when it opens. */
  getOptions(): { isOffline: boolean; isAndroidLike: boolean };
}
