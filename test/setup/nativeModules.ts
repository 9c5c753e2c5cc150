// The native modules that src/store imports.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// A test overrides these with `jest.mocked(getLocales).mockReturnValue(...)`.
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [
    {
      languageTag: "en-US",
      languageCode: "en",
      languageScriptCode: null,
      languageRegionCode: "US",
    },
  ]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false, firstWeekday: 1, timeZone: "UTC" }]),
}));
