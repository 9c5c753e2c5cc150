import { t } from "@lingui/core/macro";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand/vanilla";

import { getPlatformProfiles } from "@/lib/profiles";
import type { AccountProfile, PlatformPref, Records } from "@/types/records";

import type { StoreContext } from "./storeContext";

/** Platform preferences, account profiles and the web stores behind them. */
export function createProfileStore({ clock, records, siteData }: StoreContext) {
  /** Undefined until the device has answered. */
  const state = createStore<{ canIsolate?: boolean; isEngineOutdated?: boolean }>(() => ({}));
  const getRecords = records.state.getState;

  async function refreshCapabilities() {
    const { canIsolateProfiles, isOutdated } = await siteData.getCapabilities();
    const canIsolate = canIsolateProfiles && getRecords().siteStores.mode !== "shared";
    state.setState({ canIsolate, isEngineOutdated: isOutdated });
    return canIsolate;
  }

  function updateSiteStores(changes: Partial<Records["siteStores"]>) {
    records.setSingleton("siteStores", { ...getRecords().siteStores, ...changes });
  }

  function updatePlatformPref(platformId: string, changes: Partial<PlatformPref>) {
    const defaults = { enabled: false, hideFeeds: true, customHidden: [], lastProfileId: null };
    const current = getRecords().platformPrefs[platformId] ?? { platformId, ...defaults };
    records.putItem("platformPrefs", { ...current, ...changes });
  }

  function addProfile(platformId: string, label: string): AccountProfile {
    const profile = {
      id: randomUUID(),
      platformId,
      label,
      storageKey: randomUUID(),
      createdAt: clock.getWallTime(),
      domain: null,
    };
    records.putItem("profiles", profile);
    return profile;
  }

  function ensureProfile(platformId: string): AccountProfile {
    const [firstProfile] = getPlatformProfiles(getRecords().profiles, platformId);
    return firstProfile ?? addProfile(platformId, t`Main`);
  }

  function setPlatformEnabled(platformId: string, enabled: boolean) {
    if (enabled) ensureProfile(platformId);
    updatePlatformPref(platformId, { enabled });
  }

  /** Null is the shared store. Rejects if `profile` would share another profile's login there. */
  async function resolveStorageKey(profile: AccountProfile): Promise<string | null> {
    const canIsolate = await refreshCapabilities();
    if (getRecords().siteStores.mode === null) {
      updateSiteStores({ mode: canIsolate ? "isolated" : "shared" });
    }
    if (canIsolate) return profile.storageKey;
    if (profile.id === ensureProfile(profile.platformId).id) return null;
    throw new Error(`Profile ${profile.id} needs an isolated store, which is unavailable.`);
  }

  /** Calls `detachProfile` once the login is certain to go. Rejects if it is not. */
  async function discardLogin({ storageKey }: AccountProfile, detachProfile: () => void) {
    const canIsolate = await refreshCapabilities();
    if (!canIsolate) {
      await siteData.wipeStore(null);
      // An empty shared store holds no logins, so an updated engine may isolate from now on.
      if (getRecords().siteStores.mode === "shared") updateSiteStores({ mode: null });
      await refreshCapabilities();
    }
    updateSiteStores({ retiredKeys: [...getRecords().siteStores.retiredKeys, storageKey] });
    detachProfile();
    // Best effort: no profile uses the key any more, and the next launch removes its store.
    if (canIsolate) await Promise.allSettled([siteData.wipeStore(storageKey)]);
  }

  function signOutProfile(profile: AccountProfile) {
    return discardLogin(profile, () => {
      // `profile` may have been renamed or deleted during the `await`.
      const current = getRecords().profiles[profile.id];
      if (!current) return;
      records.putItem("profiles", { ...current, storageKey: randomUUID(), domain: null });
    });
  }

  function deleteProfile(profile: AccountProfile) {
    return discardLogin(profile, () => {
      records.removeItem("profiles", profile.id);
      ensureProfile(profile.platformId);
    });
  }

  async function removeRetiredStore(storageKey: string) {
    // A kill between the two writes of a sign-out leaves a key both listed and in use.
    const profiles = Object.values(getRecords().profiles);
    if (profiles.every((profile) => profile.storageKey !== storageKey)) {
      await siteData.removeStore(storageKey);
    }
    const { retiredKeys } = getRecords().siteStores;
    updateSiteStores({ retiredKeys: retiredKeys.filter((key) => key !== storageKey) });
  }

  // A store that cannot be removed stays listed, and each session asks for capabilities again.
  void Promise.allSettled([
    ...getRecords().siteStores.retiredKeys.map(removeRetiredStore),
    refreshCapabilities(),
  ]);

  return {
    state,
    updatePlatformPref,
    setPlatformEnabled,
    addProfile,
    ensureProfile,
    resolveStorageKey,
    signOutProfile,
    deleteProfile,
  };
}

export type ProfileStore = ReturnType<typeof createProfileStore>;
