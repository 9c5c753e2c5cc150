import { buildDraft, buildProfile, buildReminder, START_TIME } from "../support/records";
import { flushPromises, launchApp } from "./support/launchApp";

const firstProfile = buildProfile("reddit");
const secondProfile = buildProfile("reddit", { label: "Work", createdAt: START_TIME });
const profiles = [secondProfile, firstProfile];
const getProfiles = (app) => Object.values(app.getRecords().profiles);

test("enabling a platform creates one profile, once", async () => {
  const app = await launchApp();
  for (const enabled of [true, false, true]) app.profiles.setPlatformEnabled("reddit", enabled);
  expect(getProfiles(app)).toMatchObject([{ platformId: "reddit", label: "Main" }]);
});

test("disabling a platform changes only its preference", async () => {
  const app = await launchApp({
    records: {
      profiles: [buildProfile("instagram")],
      drafts: [buildDraft()],
      reminders: [buildReminder()],
    },
  });
  const recordsBefore = app.getRecords();
  app.profiles.setPlatformEnabled("instagram", false);
  expect(app.getRecords()).toMatchObject({
    ...recordsBefore,
    platformPrefs: { instagram: { enabled: false } },
  });
});

describe("isolated stores", () => {
  test("each profile opens its own store", async () => {
    const app = await launchApp({ records: { profiles } });
    for (const profile of profiles) {
      expect(await app.profiles.resolveStorageKey(profile)).toBe(profile.storageKey);
    }
  });

  test("signing out replaces and wipes only that profile's store", async () => {
    const app = await launchApp({ records: { profiles } });
    await app.profiles.signOutProfile(secondProfile);
    expect(getProfiles(app)).toEqual([
      { ...secondProfile, storageKey: expect.not.stringContaining(secondProfile.storageKey) },
      firstProfile,
    ]);
    expect(app.siteData.wipeStore.mock.calls).toEqual([[secondProfile.storageKey]]);
  });

  test("signing out succeeds although the wipe fails", async () => {
    const app = await launchApp({ records: { profiles } });
    app.siteData.wipeStore.mockRejectedValue(new Error("In use"));
    await app.profiles.signOutProfile(firstProfile);
    expect(app.getRecords().profiles[firstProfile.id].storageKey).not.toBe(firstProfile.storageKey);
  });

  test("a sign-out that races a deletion does not restore the profile", async () => {
    const app = await launchApp({ records: { profiles } });
    await Promise.all([
      app.profiles.deleteProfile(secondProfile),
      app.profiles.signOutProfile(secondProfile),
    ]);
    expect(getProfiles(app)).toEqual([firstProfile]);
  });

  test("deleting the last profile leaves a fresh one", async () => {
    const app = await launchApp({ records: { profiles: [secondProfile] } });
    await app.profiles.deleteProfile(secondProfile);
    expect(getProfiles(app)).toMatchObject([
      { label: "Main", storageKey: expect.not.stringContaining(secondProfile.storageKey) },
    ]);
  });

  test("a retired key stays listed until a launch removes its store", async () => {
    const retiredKeys = [firstProfile.storageKey];
    const app = await launchApp({
      records: { siteStores: { mode: "isolated", retiredKeys } },
      siteData: { removeStore: jest.fn().mockRejectedValueOnce(new Error("In use")) },
    });
    expect(app.getRecords().siteStores.retiredKeys).toEqual(retiredKeys);
    expect((await app.relaunchApp()).getRecords().siteStores.retiredKeys).toEqual([]);
  });
});

describe("the shared store", () => {
  async function launchShared() {
    const app = await launchApp({
      records: { profiles: [firstProfile] },
      siteData: { canIsolateProfiles: false },
    });
    await app.profiles.resolveStorageKey(firstProfile);
    await flushPromises();
    return app;
  }

  test("stays in use after an engine update, so that no login is lost", async () => {
    const app = await launchShared();
    app.siteData.canIsolateProfiles = true;
    const relaunched = await app.relaunchApp();
    expect(await relaunched.profiles.resolveStorageKey(firstProfile)).toBeNull();
  });

  test("is wiped by a sign-out", async () => {
    const app = await launchShared();
    await app.profiles.signOutProfile(firstProfile);
    expect(app.siteData.wipeStore.mock.calls).toEqual([[null]]);
  });

  test("is replaced by isolated stores after a sign-out on an updated engine", async () => {
    const app = await launchShared();
    app.siteData.canIsolateProfiles = true;
    await app.profiles.signOutProfile(firstProfile);
    expect(app.profiles.state.getState().canIsolate).toBe(true);
  });

  test("rejects a sign-out whose wipe fails", async () => {
    const app = await launchShared();
    app.siteData.wipeStore.mockRejectedValue(new Error("In use"));
    await expect(app.profiles.signOutProfile(firstProfile)).rejects.toThrow("In use");
    expect(getProfiles(app)).toEqual([firstProfile]);
  });

  test("is refused to a second profile after an engine downgrade", async () => {
    const app = await launchApp({
      records: { profiles, siteStores: { mode: "isolated", retiredKeys: [] } },
      siteData: { canIsolateProfiles: false },
    });
    expect(await app.profiles.resolveStorageKey(firstProfile)).toBeNull();
    await expect(app.profiles.resolveStorageKey(secondProfile)).rejects.toThrow("isolated");
  });
});
