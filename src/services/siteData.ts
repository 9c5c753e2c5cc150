export interface WebEngineCapabilities {
  /** Each `storageKey` gets its own cookies and web storage. */
  canIsolateProfiles: boolean;
  /** The engine has a known cross-frame scripting flaw, so sessions are refused. */
  isOutdated: boolean;
}

/** The cookies and web storage behind each `storageKey`. Null is the shared store. */
export interface SiteData {
  getCapabilities(): Promise<WebEngineCapabilities>;
  /** Writes cookies to disk, so that a kill does not lose a fresh login. */
  flushStore(storageKey: string | null): Promise<void>;
  wipeStore(storageKey: string | null): Promise<void>;
  /** Deletes the store itself. Call it at launch, before any web view; it rejects while in use. */
  removeStore(storageKey: string): Promise<void>;
}
