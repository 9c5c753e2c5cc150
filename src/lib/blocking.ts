import { MINUTE_MS } from "@/constants/time";

export const BLOCK_PAUSE_MS = 15 * MINUTE_MS;
/** Shorter than the pause, so that the block cannot return in the middle of a long session. */
const SESSION_RENEWAL_MS = 10 * MINUTE_MS;

type BlockAction =
  { type: "clear" } | { type: "apply" } | { type: "pause"; resumeAt: number; reviewAt: number };

interface BlockConditions {
  tokenCount: number;
  hasPermission: boolean;
  /** A Web Session is in the foreground, on a system where the block would cover its page too. */
  isSessionAffected: boolean;
  /** The end of the pause that the user asked for. */
  resumeAt: number | undefined;
  now: number;
}

/** A pause that ends more than its length from now means that the clock was set back. */
export function isPauseActive(resumeAt: number | undefined, now: number): resumeAt is number {
  return resumeAt !== undefined && now < resumeAt && resumeAt - now <= BLOCK_PAUSE_MS;
}

/** Every lift is a pause with an end, so that the system restores the block after a crash. */
export function decideBlockAction(conditions: BlockConditions): BlockAction {
  const { tokenCount, hasPermission, isSessionAffected, resumeAt, now } = conditions;
  if (!hasPermission || tokenCount === 0) return { type: "clear" };
  if (isSessionAffected) {
    return { type: "pause", resumeAt: now + BLOCK_PAUSE_MS, reviewAt: now + SESSION_RENEWAL_MS };
  }
  if (isPauseActive(resumeAt, now)) return { type: "pause", resumeAt, reviewAt: resumeAt };
  return { type: "apply" };
}
