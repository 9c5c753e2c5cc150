import { useRef, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { SESSION_MINUTES } from "@/constants/limits";
import { hasDestinationField, resolveDestination } from "@/lib/destination";
import { getRouteAccess } from "@/lib/routeAccess";
import { parseWholeNumber } from "@/lib/wholeNumber";
import { getPlatform, PLATFORMS } from "@/platforms";
import type { Destination } from "@/types/destination";
import type { StackParams } from "@/types/navigation";

import { useApp, useNow, useRecords } from "./useApp";
import { useProfiles } from "./useProfiles";

/** The state of the Purpose Sheet. */
export function usePurposeForm(params: StackParams["PurposeSheet"]) {
  const { webSession } = useApp();
  const platform = getPlatform(params.platformId);
  const now = useNow();
  const gateRecords = useRecords(
    useShallow(({ routines, entitlement, settings, usage }) => ({
      routines,
      entitlement,
      settings,
      usage,
    })),
  );
  const lastProfileId = useRecords((records) => records.platformPrefs[platform.id]?.lastProfileId);
  const { defaultSessionMin } = gateRecords.settings;

  const [routeId, setRouteId] = useState(params.routeId ?? "search");
  const [input, setInput] = useState(hasDestinationField(routeId) ? (params.input ?? "") : "");
  const [durationText, setDurationText] = useState(String(defaultSessionMin));
  const [profileId, setProfileId] = useState(lastProfileId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasStarted = useRef(false);

  const options = platform.routes
    .map((route) => ({ route, access: getRouteAccess(route, gateRecords, now) }))
    .filter(({ access }) => access !== "routine");
  const selectedOption = options.find((option) => option.route.id === routeId);
  const route = selectedOption?.access === "open" ? selectedOption.route : undefined;

  const { accountProfiles, canIsolate } = useProfiles(platform.id);
  // Without isolation every profile would open the same login, so only one is offered.
  const profiles = canIsolate === false ? accountProfiles.slice(0, 1) : accountProfiles;
  const profile = profiles.find(({ id }) => id === profileId) ?? profiles[0];

  // A purpose with no field opens the link that led to it, such as one conversation.
  const linkInput = routeId === params.routeId ? (params.input ?? "") : "";
  const destination = resolveDestination({
    platform,
    routeId,
    input: hasDestinationField(routeId) ? input : linkInput,
    platforms: PLATFORMS,
    profileDomain: profile?.domain ?? undefined,
  });
  const durationMin =
    routeId === "timed" ? parseWholeNumber(durationText, SESSION_MINUTES) : defaultSessionMin;

  /** Returns whether a session started. The second tap of a double tap starts none. */
  function submitForm(target: Destination): boolean {
    setHasSubmitted(true);
    if (hasStarted.current || !route || target.kind !== "page" || !durationMin) return false;
    const access = webSession.openSession({
      platform,
      route,
      profile,
      durationMin,
      destination: target,
    });
    hasStarted.current = access === "open";
    return hasStarted.current;
  }

  return {
    platform,
    options,
    route,
    isProRequired: selectedOption?.access === "pro-required",
    setRouteId,
    input,
    setInput,
    destination,
    durationText,
    setDurationText,
    durationMin,
    profiles,
    profile,
    setProfileId,
    hasSubmitted,
    submitForm,
  };
}
