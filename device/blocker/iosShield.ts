import {
  activitySelectionMetadata,
  blockSelection,
  cleanUpAfterActivity,
  configureActions,
  isShieldActive,
  resetBlocks,
  setFamilyActivitySelectionId,
  startMonitoring,
  stopMonitoring,
  type Action,
  type DateComponents,
  type DeviceActivitySchedule,
} from "react-native-device-activity";
import type { Blocker } from "@/services/blocker";

/** Above this count, iOS shields none of the apps. */
export const MAX_SHIELDED_APPS = 50;

const ACTIVITY_NAME_PREFIX = "pause";

// iOS rejects an interval under 15 minutes, and can miss the end of one that starts right now.
// Twice the longest pause puts the start well in the past.
const INTERVAL_DURATION_MS = 30 * 60_000;

// iOS would read an end time that has already passed as tomorrow's.
const MIN_END_DELAY_MS = 10_000;

/** The library force-unwraps the decoded token, so invalid base64 would crash the app. */
function isBase64(token: string): boolean {
  return token.length % 4 === 0 && /^[A-Za-z0-9+/]+={0,2}$/.test(token);
}

/** Omits the date, which iOS would read in the user's calendar, such as the Japanese one. */
function toTimeOfDay(timestamp: number): DateComponents {
  const date = new Date(timestamp);
  return { hour: date.getHours(), minute: date.getMinutes(), second: date.getSeconds() };
}

function createSchedule(resumeAt: number): DeviceActivitySchedule {
  const endsAt = Math.max(resumeAt, Date.now() + MIN_END_DELAY_MS);
  return {
    intervalStart: toTimeOfDay(endsAt - INTERVAL_DURATION_MS),
    intervalEnd: toTimeOfDay(endsAt),
    repeats: false,
  };
}

/** Stores what the monitor extension runs when the interval of `activityName` ends. */
function configureEndActions(activityName: string, tokens: string[]): void {
  const actions: Action[] = [];
  for (const [index, token] of tokens.entries()) {
    const id = `selection-${index}`;
    setFamilyActivitySelectionId({ id, familyActivitySelection: token });
    actions.push({ type: "blockSelection", familyActivitySelectionId: id });
  }
  configureActions({ activityName, callbackName: "intervalDidEnd", actions });
}

function assertShieldActive(): void {
  const appCount = activitySelectionMetadata({ currentBlocklist: true })?.applicationCount ?? 0;
  if (appCount > MAX_SHIELDED_APPS) {
    throw new Error(`tokens select ${appCount} apps; iOS shields at most ${MAX_SHIELDED_APPS}`);
  }
  // The library logs a native error instead of throwing it.
  if (!isShieldActive()) throw new Error("The shield is inactive after blockSelection");
}

export function createIosShield(): Pick<Blocker, "apply" | "clear" | "pause"> {
  let currentActivityName: string | null = null;
  let pauseCount = 0;

  function clear(): void {
    currentActivityName = null;
    // Stopping a monitor fires its end actions, so they are deleted first. The library deletes by
    // prefix, which also covers the pauses of an earlier launch.
    cleanUpAfterActivity(ACTIVITY_NAME_PREFIX);
    stopMonitoring();
    resetBlocks();
  }

  function apply(tokens: string[]): void {
    clear();
    if (tokens.length === 0) return;
    const validTokens = tokens.filter(isBase64);
    for (const token of validTokens) blockSelection({ activitySelectionToken: token });
    if (validTokens.length < tokens.length) throw new Error("tokens contains invalid base64");
    assertShieldActive();
  }

  async function pause(tokens: string[], resumeAt: number): Promise<void> {
    clear();
    const validTokens = tokens.filter(isBase64);
    if (validTokens.length === 0) return;

    // With a reused name, the end event of the monitor just stopped would run the new actions.
    pauseCount += 1;
    const activityName = `${ACTIVITY_NAME_PREFIX}-${Date.now()}-${pauseCount}`;
    currentActivityName = activityName;
    const isSuperseded = () => currentActivityName !== activityName;

    configureEndActions(activityName, validTokens);
    try {
      await startMonitoring(activityName, createSchedule(resumeAt), []);
    } catch (error) {
      if (!isSuperseded()) throw error;
    }
    // A call made during the await could not stop a monitor that had not started yet.
    if (isSuperseded()) stopMonitoring([activityName]);
  }

  return { apply, clear, pause };
}
