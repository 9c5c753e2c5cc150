import { plural, t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";
import {
  DeviceActivitySelectionSheetView,
  type DeviceActivitySelectionEvent,
} from "react-native-device-activity";
import { createStore, useStore } from "zustand";
import type { Blocker, PickedApp } from "@/services/blocker";
import { MAX_SHIELDED_APPS } from "./iosShield";

// The library debounces selection events by 100 ms, so the last one can follow the dismissal.
const FINAL_SELECTION_DELAY_MS = 500;

// The view only anchors the system's sheet.
const styles = StyleSheet.create({ anchor: { position: "absolute", width: 1, height: 1 } });

/** iOS reveals no app names, only counts. */
function formatLabel(selection: DeviceActivitySelectionEvent): string {
  const { applicationCount, categoryCount, webDomainCount } = selection;
  return [
    applicationCount > 0 && plural(applicationCount, { one: "# app", other: "# apps" }),
    categoryCount > 0 && plural(categoryCount, { one: "# category", other: "# categories" }),
    webDomainCount > 0 && plural(webDomainCount, { one: "# website", other: "# websites" }),
  ]
    .filter(Boolean)
    .join(" · ");
}

function toPickedApps(selection: DeviceActivitySelectionEvent | undefined): PickedApp[] {
  if (!selection?.familyActivitySelection) return [];
  return [{ systemToken: selection.familyActivitySelection, label: formatLabel(selection) }];
}

interface PickerRequest {
  onSelectionChange(selection: DeviceActivitySelectionEvent): void;
  onDismiss(): void;
}

export function createIosPicker(): Pick<Blocker, "PickerHost" | "pickApps"> {
  const requestStore = createStore<PickerRequest | null>(() => null);

  function PickerHost() {
    const request = useStore(requestStore);
    if (!request) return null;
    return (
      <DeviceActivitySelectionSheetView
        style={styles.anchor}
        footerText={t`iOS can block up to ${MAX_SHIELDED_APPS} apps in total.`}
        onSelectionChange={(event) => request.onSelectionChange(event.nativeEvent)}
        onDismissRequest={request.onDismiss}
      />
    );
  }

  async function pickApps(): Promise<PickedApp[]> {
    // A double tap must not add the same selection twice.
    if (requestStore.getState()) return [];
    let lastSelection: DeviceActivitySelectionEvent | undefined;
    await new Promise<void>((resolve) => {
      requestStore.setState({
        onSelectionChange(selection) {
          lastSelection = selection;
        },
        onDismiss() {
          setTimeout(resolve, FINAL_SELECTION_DELAY_MS);
        },
      });
    });
    requestStore.setState(null);
    return toPickedApps(lastSelection);
  }

  return { PickerHost, pickApps };
}
