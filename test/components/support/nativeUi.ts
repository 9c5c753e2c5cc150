// Mocks the native UI modules and drives their events. Import it before the app.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import {
  buildPlatformPref,
  buildSettings,
  START_TIME,
  toStorageEntries,
} from "../../support/records";

// The preset's mocks of these two never emit, so the real modules run over mocked native ones.
jest.unmock("react-native/Libraries/AppState/AppState");
jest.unmock("react-native/Libraries/Utilities/useColorScheme");
jest.mock("react-native/Libraries/AppState/NativeAppState", () => ({
  __esModule: true,
  default: {
    getConstants: () => ({ initialAppState: "active" }),
    getCurrentAppState() {},
    addListener() {},
    removeListeners() {},
  },
}));
jest.mock("react-native/Libraries/Utilities/NativeAppearance", () => ({
  __esModule: true,
  default: { getColorScheme: () => "light", addListener() {}, removeListeners() {} },
}));

jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual("react-native-keyboard-controller/jest"),
  ...jest.requireActual("react-native-keyboard-controller/src/hooks/useKeyboardState"),
}));
jest.mock("react-native-keyboard-controller/src/bindings", () => ({
  KeyboardControllerNative: {},
  KeyboardEvents: jest.requireActual("react-native").DeviceEventEmitter,
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const flushUpdates = () => advanceTime(0);

async function emitNativeEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await flushUpdates();
}

export const setAppState = (state) => emitNativeEvent("appStateDidChange", { app_state: state });
export const setColorScheme = (colorScheme) =>
  emitNativeEvent("appearanceChanged", { colorScheme });
export const showKeyboard = () => emitNativeEvent("keyboardWillShow", { height: 300 });
export const hideKeyboard = () => emitNativeEvent("keyboardDidHide", { height: 0 });

export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

/** Stores `records` for an onboarded user who has enabled YouTube. */
export async function seedStorage(records = {}) {
  const defaults = { settings: buildSettings(), platformPrefs: [buildPlatformPref("youtube")] };
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(toStorageEntries({ ...defaults, ...records }));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  jest.spyOn(console, "error").mockReset();
  jest.spyOn(console, "warn").mockReset();
  await setAppState("active");
  await setColorScheme("light");
  await hideKeyboard();
});

// Any console error or warning fails its test, NativeWind's remount warnings included.
afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
