export interface SystemLinks {
  /** Rejects if nothing on the device handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}
