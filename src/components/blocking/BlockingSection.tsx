import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { ActionRow, Banner, Dialog, Group, IconButton, Row, SwitchRow } from "@/components/ui";
import { LockIcon, PlusIcon, ShieldIcon, TrashIcon } from "@/components/ui/icons";
import { PHONE_OS } from "@/constants/os";
import { useApp, useRecords } from "@/hooks/useApp";
import { useFormats } from "@/hooks/useLocale";
import { toLocalTime } from "@/lib/localTime";
import type { PickedApp } from "@/services/blocker";

import { AppPicker, type AppPickerProps } from "./AppPicker";

/** Google Play requires this disclosure ahead of the system's own prompt. */
function PermissionRow() {
  const { t } = useLingui();
  const { blocking } = useApp();
  const [isDisclosing, setIsDisclosing] = useState(false);

  function handleContinue() {
    setIsDisclosing(false);
    void blocking.requestPermission();
  }

  return (
    <>
      <ActionRow
        icon={LockIcon}
        tone="accent"
        title={t`Allow blocking`}
        onPress={() => setIsDisclosing(true)}
      />
      {isDisclosing && (
        <Dialog
          title={t`Allow blocking`}
          message={
            PHONE_OS === "ios"
              ? t`Errand uses Screen Time to block the apps you choose. It never learns which apps they are.`
              : t`Errand needs usage access to see which app is in front, even while Errand is closed, and permission to display over the apps you block. This is never recorded and never leaves your phone.`
          }
          actions={[{ label: t`Continue`, onPress: handleContinue }]}
          onCancel={() => setIsDisclosing(false)}
        />
      )}
    </>
  );
}

function PauseBanner() {
  const { t } = useLingui();
  const { blocking } = useApp();
  const { formatTime } = useFormats();
  const pause = useRecords((records) => records.blockPause);
  if (!pause) return null;
  const time = formatTime(toLocalTime(pause.resumeAt));
  return (
    <Banner
      message={t`Blocking is paused until ${time}.`}
      action={{ label: t`Resume now`, onPress: blocking.resumeBlocking }}
    />
  );
}

export function BlockingSection() {
  const { t } = useLingui();
  const { blocking, records } = useApp();
  const { permission, hasFailed } = useStore(blocking.state);
  const selections = Object.values(useRecords(({ blockSelections }) => blockSelections));
  const [picker, setPicker] = useState<AppPickerProps>();
  const isGranted = permission === "granted";

  async function chooseApps(apps: PickedApp[]) {
    const chosenApps = await new Promise<PickedApp[]>((onDone) => setPicker({ apps, onDone }));
    setPicker(undefined);
    return chosenApps;
  }

  if (permission === "unavailable") {
    return (
      <Group title={t`System blocking`}>
        <Row icon={ShieldIcon} tone="muted" title={t`Blocking is unavailable on this phone`} />
      </Group>
    );
  }

  return (
    <View className="gap-3">
      <Group
        title={t`System blocking`}
        footnote={t`Only the apps you choose are blocked. Their websites stay reachable through Errand.`}
      >
        {selections.map((selection) => {
          const appName = selection.label;
          return (
            <SwitchRow
              key={selection.id}
              icon={ShieldIcon}
              title={appName}
              note={isGranted ? undefined : t`permission needed`}
              value={selection.enabled}
              onChange={(enabled) => records.putItem("blockSelections", { ...selection, enabled })}
              trailing={
                <IconButton
                  icon={TrashIcon}
                  color="muted"
                  size={20}
                  label={t`Remove ${appName}`}
                  onPress={() => records.removeItem("blockSelections", selection.id)}
                />
              }
            />
          );
        })}
        {isGranted ? (
          <ActionRow
            icon={PlusIcon}
            tone="accent"
            title={t`Choose apps`}
            onPress={() => blocking.addApps(chooseApps)}
          />
        ) : (
          <PermissionRow />
        )}
      </Group>
      <PauseBanner />
      {hasFailed && (
        <Banner
          isError
          message={t`Blocking didn't take effect. Retry, or clear this list and choose the apps again.`}
          action={{ label: t`Retry`, onPress: blocking.refreshPermission }}
        />
      )}
      {picker && <AppPicker {...picker} />}
    </View>
  );
}
