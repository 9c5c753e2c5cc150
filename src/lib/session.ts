// The session state machine: active → expired → (once) active, and ended from either.
import { MINUTE_MS } from "@/constants/time";
import type { Session } from "@/types/records";

export const WARNING_MS = MINUTE_MS;
const EXTENSION_MIN = 5;
const MAX_ABSENCE_MS = 10 * MINUTE_MS;

export type SessionPlan = Pick<
  Session,
  "platformId" | "profileId" | "routeId" | "plannedMin" | "hasInput"
>;

export function createSession(id: string, plan: SessionPlan, now: number): Session {
  return {
    ...plan,
    id,
    state: "active",
    startedAt: now,
    endedAt: null,
    extended: false,
    extensionMin: 0,
    activeMs: 0,
    lastSeenAt: now,
    routineDeadlineMs: null,
  };
}

export function getTotalMs(session: Session): number {
  return (session.plannedMin + session.extensionMin) * MINUTE_MS;
}

export function getRemainingMs(session: Session): number {
  return Math.min(getTotalMs(session), session.routineDeadlineMs ?? Infinity) - session.activeMs;
}

/** Spends `spanMs` of foreground time, or as much of it as remains. */
export function advanceSession(session: Session, spanMs: number): Session {
  if (session.state !== "active") return session;
  const remainingMs = getRemainingMs(session);
  return {
    ...session,
    activeMs: session.activeMs + Math.min(spanMs, remainingMs),
    state: spanMs >= remainingMs ? "expired" : "active",
  };
}

/** A session that a routine no longer allows keeps only the warning period. */
export function applyRoutines(session: Session, isRouteAllowed: boolean): Session {
  if (session.state !== "active") return session;
  const deadlineMs = session.routineDeadlineMs ?? session.activeMs + WARNING_MS;
  return { ...session, routineDeadlineMs: isRouteAllowed ? null : deadlineMs };
}

/** The minutes that Extend would add; 0 when it is not offered. */
export function getExtensionMin(
  session: Session,
  { minutesLeft, isRouteAllowed }: { minutesLeft: number; isRouteAllowed: boolean },
): number {
  const isStoppedByRoutine = !isRouteAllowed || session.routineDeadlineMs !== null;
  if (session.state !== "expired" || session.extended || isStoppedByRoutine) return 0;
  if (minutesLeft === 0) return 0;
  return session.routeId === "timed" ? Math.min(EXTENSION_MIN, minutesLeft) : EXTENSION_MIN;
}

export function applyExtension(session: Session, extensionMin: number): Session {
  if (extensionMin === 0) return session;
  return { ...session, state: "active", extended: true, extensionMin };
}

/** A negative gap means that the clock was set back, so the real absence is unknown. */
export function isAbsenceTooLong(session: Session, now: number): boolean {
  const absenceMs = now - session.lastSeenAt;
  return absenceMs < 0 || absenceMs > MAX_ABSENCE_MS;
}
