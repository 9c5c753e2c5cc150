import type { AccountProfile, Records } from "@/types/records";

/** Oldest first. */
export function getPlatformProfiles(
  profiles: Records["profiles"],
  platformId: string,
): AccountProfile[] {
  return Object.values(profiles)
    .filter((profile) => profile.platformId === platformId)
    .sort((first, second) => first.createdAt - second.createdAt);
}
