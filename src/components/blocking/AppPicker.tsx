import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { Modal, View } from "react-native";

import { BottomInset, EditorHeader, Screen } from "@/components/layout";
import { ChoiceRow, KeyboardInset, Text, TextField } from "@/components/ui";
import { toggleItem } from "@/lib/list";
import { foldText } from "@/lib/text";
import type { PickedApp } from "@/services/blocker";

export interface AppPickerProps {
  apps: PickedApp[];
  /** Receives an empty list on Cancel. */
  onDone(chosenApps: PickedApp[]): void;
}

/** For systems that have no app picker of their own. */
export function AppPicker({ apps, onDone }: AppPickerProps) {
  const { t } = useLingui();
  const isFocused = useIsFocused();
  const [query, setQuery] = useState("");
  const [chosenApps, setChosenApps] = useState<PickedApp[]>([]);
  const foldedQuery = foldText(query);
  const handleCancel = () => onDone([]);

  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t`Choose apps`}
      onRequestClose={handleCancel}
    >
      <Screen
        header={
          <EditorHeader
            title={t`Choose apps`}
            onCancel={handleCancel}
            onSave={() => onDone(chosenApps)}
          />
        }
      >
        <KeyboardInset>
          <View className="p-4">
            <TextField
              label={t`Find an app`}
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <FlashList
            data={apps.filter((app) => foldText(app.label).includes(foldedQuery))}
            keyExtractor={(app) => app.systemToken}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <ChoiceRow
                role="checkbox"
                title={item.label}
                isSelected={chosenApps.includes(item)}
                onPress={() => setChosenApps(toggleItem(chosenApps, item))}
              />
            )}
            ListEmptyComponent={
              <Text tone="muted" className="p-4 text-center">{t`No app has that name.`}</Text>
            }
            ListFooterComponent={BottomInset}
          />
        </KeyboardInset>
      </Screen>
    </Modal>
  );
}
