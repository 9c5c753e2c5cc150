import type { ComponentType } from "react";

export type BlockPermission = "granted" | "denied" | "unavailable";

export interface PickedApp {
  /** Opaque: a package name on Android, one whole selection on iOS. */
  systemToken: string;
  label: string;
}

export interface Blocker {
  /** Blocking an app also blocks its site in our own web view, as on iOS. */
  affectsOwnWebView: boolean;
  /** Mounted once at the root, where the system picker is a view instead of a call. */
  PickerHost?: ComponentType;
  /** Never prompts. */
  getPermission(): Promise<BlockPermission>;
  /** Resolves once the user has answered, or has returned from the system's settings. */
  requestPermission(): Promise<BlockPermission>;
  onPermissionChange(handler: () => void): () => void;
  /** Empty if cancelled. Where the system has no picker, `chooseApps` shows the app's own. */
  pickApps(chooseApps: (installedApps: PickedApp[]) => Promise<PickedApp[]>): Promise<PickedApp[]>;
  /**
   * Blocks exactly `tokens` and cancels any pause. Synchronous, because it runs while the app
   * leaves the foreground. Throws if blocking did not take effect.
   */
  apply(tokens: string[]): void;
  /** Blocks nothing and cancels any pause. */
  clear(): void;
  /**
   * Unblocks synchronously, then has the system block `tokens` again at `resumeAt` (epoch
   * milliseconds, at most 15 minutes ahead) even if the app is closed. Replaces an earlier pause.
   * Rejects if that could not be scheduled.
   */
  pause(tokens: string[], resumeAt: number): Promise<void>;
}
