import { Platform } from "react-native";

/** Picks the app store and the user agent. */
export const PHONE_OS = Platform.OS === "ios" ? "ios" : "android";
