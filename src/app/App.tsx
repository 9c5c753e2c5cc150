import "../global.css";

import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DEVICE_LANGUAGE } from "@/constants/languages";
import { activateLanguage } from "@/i18n/activate";
import type { Services } from "@/services";
import { loadStores, type Stores } from "@/store";

import { LoadedApp } from "./LoadedApp";
import { LoadFailure } from "./LoadFailure";

void SplashScreen.preventAutoHideAsync();
// The stored language is unknown until storage is read, and that can fail.
activateLanguage(DEVICE_LANGUAGE);

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const [load, setLoad] = useState<{ stores: Stores } | { error: unknown }>();
  const isReady = load !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (load) return;
    loadStores(services).then(
      (stores) => setLoad({ stores }),
      (error: unknown) => setLoad({ error }),
    );
  }, [load, services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <I18nProvider i18n={i18n}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <View className="flex-1 bg-page">
            {isReady && "stores" in load && <LoadedApp stores={load.stores} services={services} />}
            {isReady && "error" in load && (
              <LoadFailure error={load.error} onRetry={() => setLoad(undefined)} />
            )}
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nProvider>
  );
}
