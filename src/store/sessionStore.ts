import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { SECOND_MS } from "@/constants/time";
import { getAllowedRoutes } from "@/lib/routines";
import {
  advanceSession,
  applyExtension,
  applyRoutines,
  createSession,
  getExtensionMin,
  getRemainingMs,
  isAbsenceTooLong,
  type SessionPlan,
} from "@/lib/session";
import { getMinutesLeft } from "@/lib/usage";
import type { Session } from "@/types/records";

import type { StoreContext } from "./storeContext";
import { createUsageBuffer } from "./usageBuffer";

export const SAVE_INTERVAL_MS = 5 * SECOND_MS;

type EndReason = "user" | "absence" | "pro-lapsed";

interface SessionState {
  /** Replaced on every tick, so components select single fields. */
  session?: Session;
  lastEnded?: { session: Session; reason: EndReason };
}

/** The one open session and its clock, which drives both the countdown and the usage. */
export function createSessionStore({ clock, records, time }: StoreContext) {
  const state = createStore<SessionState>(() => ({}));
  const savedSession = records.state.getState().openSession;
  const usageBuffer = createUsageBuffer(records, savedSession?.usage ?? []);
  const readMonotonicTime = () => Math.round(clock.getMonotonicTime());
  let isPageActive = false;
  /** The monotonic time counted so far; undefined while the clock is stopped. */
  let countedUntil: number | undefined;
  let savedAt = readMonotonicTime();
  let cancelTick: (() => void) | undefined;

  function isRouteAllowed({ routeId }: Session): boolean {
    const routines = Object.values(records.state.getState().routines);
    return getAllowedRoutes(routines, clock.getWallTime()).includes(routeId);
  }

  function saveSession(session: Session) {
    savedAt = readMonotonicTime();
    records.setSingleton("openSession", { ...session, usage: usageBuffer.getTotals() });
  }

  function countElapsedTime(session: Session, monotonicTime: number): Session {
    const now = clock.getWallTime();
    const spanMs = monotonicTime - (countedUntil ?? monotonicTime);
    const advanced = advanceSession(session, spanMs);
    if (session.routeId === "timed") {
      usageBuffer.addSpan(now - spanMs, advanced.activeMs - session.activeMs);
    }
    countedUntil = undefined;
    cancelTick?.();
    return applyRoutines({ ...advanced, lastSeenAt: now }, isRouteAllowed(session));
  }

  /** Counts up to now, then keeps the clock running or stops it, as conditions require. */
  function runTick() {
    const previous = state.getState().session;
    if (!previous) return;
    const monotonicTime = readMonotonicTime();
    const session = countElapsedTime(previous, monotonicTime);
    if (session.state === "active" && isPageActive && time.state.getState().isForeground) {
      countedUntil = monotonicTime;
      if (monotonicTime - savedAt >= SAVE_INTERVAL_MS) saveSession(session);
      const countdownDelayMs = getRemainingMs(session) % SECOND_MS || SECOND_MS;
      const saveDelayMs = savedAt + SAVE_INTERVAL_MS - monotonicTime;
      cancelTick = clock.startTimer(Math.min(countdownDelayMs, saveDelayMs), runTick);
    } else {
      saveSession(session);
      usageBuffer.commitTotals();
    }
    state.setState({ session });
  }

  /** The open session's record goes last, so a kill in between repeats these steps at launch. */
  function closeSession(openSession: Session, reason: EndReason) {
    const session: Session = { ...openSession, state: "ended", endedAt: openSession.lastSeenAt };
    saveSession(session);
    usageBuffer.commitTotals();
    records.archiveSession(session);
    records.setSingleton("openSession", null);
    state.setState({ session: undefined, lastEnded: { session, reason } });
  }

  function endSession(reason: EndReason) {
    const { session } = state.getState();
    if (session) closeSession(countElapsedTime(session, readMonotonicTime()), reason);
  }

  function startSession(plan: SessionPlan) {
    endSession("user");
    const session = createSession(randomUUID(), plan, clock.getWallTime());
    saveSession(session);
    state.setState({ session, lastEnded: undefined });
    runTick();
  }

  function getOfferedExtensionMin(session: Session): number {
    const minutesLeft = getMinutesLeft(records.state.getState(), clock.getWallTime());
    return getExtensionMin(session, { minutesLeft, isRouteAllowed: isRouteAllowed(session) });
  }

  function extendSession() {
    const expired = state.getState().session;
    if (!expired) return;
    const session = applyExtension(expired, getOfferedExtensionMin(expired));
    saveSession(session);
    state.setState({ session });
    runTick();
  }

  /** The page is inactive on a load error, under another screen, and until it has a URL. */
  function setPageActive(isActive: boolean) {
    if (isActive === isPageActive) return;
    isPageActive = isActive;
    // A tick in the background would move `lastSeenAt` and so shorten the absence.
    if (time.state.getState().isForeground) runTick();
  }

  time.onForegroundChange((isForeground) => {
    const { session } = state.getState();
    if (session && isForeground && isAbsenceTooLong(session, clock.getWallTime())) {
      closeSession(session, "absence");
    }
    // The monotonic clock may have slept, so force the new `lastSeenAt` to be saved.
    savedAt = -Infinity;
    runTick();
  });

  if (savedSession) {
    const { usage, ...session } = savedSession;
    usageBuffer.commitTotals();
    if (session.state === "ended") closeSession(session, "user");
    else if (isAbsenceTooLong(session, clock.getWallTime())) closeSession(session, "absence");
    else state.setState({ session });
  }

  return { state, startSession, endSession, extendSession, getOfferedExtensionMin, setPageActive };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
