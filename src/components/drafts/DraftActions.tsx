import { useLingui } from "@lingui/react/macro";
import { setStringAsync } from "expo-clipboard";
import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";

import { ActionRow, Dialog, FieldError, Group, playSuccessHaptic } from "@/components/ui";
import { CopyIcon, ExternalLinkIcon } from "@/components/ui/icons";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useApp } from "@/hooks/useApp";
import type { DraftInput } from "@/store/draftStore";

interface DraftActionsProps extends PropsWithChildren {
  draft: DraftInput;
  isBlank: boolean;
}

/** Copy caption and Open official app, followed by the rows in `children`. */
export function DraftActions({ draft, isBlank, children }: DraftActionsProps) {
  const { t } = useLingui();
  const { blocking, drafts } = useApp();
  const [copiedText, setCopiedText] = useState<string>();
  const [error, setError] = useState<string>();
  const [isOfferingPause, setIsOfferingPause] = useState(false);
  const copyStatus = copiedText === draft.text ? t`Copied` : undefined;
  useAnnouncement(copyStatus);

  async function copyCaption(): Promise<boolean> {
    const isCopied = await setStringAsync(draft.text).catch(() => false);
    setError(isCopied ? undefined : t`Couldn't copy the caption.`);
    setCopiedText(isCopied ? draft.text : undefined);
    if (isCopied) playSuccessHaptic();
    return isCopied;
  }

  function openApp() {
    drafts
      .openOfficialApp(draft.platformId)
      .catch(() => setError(t`Couldn't open the app or its store page.`));
  }

  async function handleOpen() {
    if (!(await copyCaption())) return;
    if (blocking.isBlocking()) setIsOfferingPause(true);
    else openApp();
  }

  async function answerPauseOffer(shouldPause: boolean) {
    setIsOfferingPause(false);
    if (!shouldPause || (await blocking.pauseBlocking())) openApp();
    else setError(t`Couldn't pause blocking.`);
  }

  return (
    <View className="gap-2">
      <Group footnote={t`Errand never posts for you. Paste your caption in the official app.`}>
        <ActionRow
          icon={CopyIcon}
          title={t`Copy caption`}
          detail={copyStatus}
          disabled={isBlank}
          onPress={copyCaption}
        />
        <ActionRow
          icon={ExternalLinkIcon}
          title={t`Open official app`}
          disabled={isBlank}
          onPress={handleOpen}
        />
        {children}
      </Group>
      <FieldError message={error} />
      {isOfferingPause && (
        <Dialog
          title={t`Pause blocking?`}
          message={t`Your caption is copied. Blocking comes back by itself after 15 minutes.`}
          actions={[
            { label: t`Pause 15 min and open`, onPress: () => answerPauseOffer(true) },
            {
              label: t`Open without pausing`,
              variant: "outline",
              onPress: () => answerPauseOffer(false),
            },
          ]}
          onCancel={() => setIsOfferingPause(false)}
        />
      )}
    </View>
  );
}
