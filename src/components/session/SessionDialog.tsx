import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "zustand";

import { DestinationField } from "@/components/purpose/DestinationField";
import { Dialog } from "@/components/ui";
import { useApp } from "@/hooks/useApp";
import type { Destination } from "@/types/destination";

import type { SessionProps } from "./sessionProps";

function QueryDialog({ platform, route }: SessionProps) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { webSession } = useApp();
  const current = useStore(webSession.state, (state) => state.destination);
  const isEditable = current && current.source !== "route" && current.source !== "link";
  const [input, setInput] = useState(isEditable ? current.label : "");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const destination = webSession.resolveInput(input);
  if (!destination) return null;

  const closeDialog = () => webSession.setDialog(undefined);

  function handleSubmit(target: Destination) {
    setHasSubmitted(true);
    if (target.kind === "page") webSession.openDestination(target);
  }

  return (
    <Dialog
      title={t`New search`}
      actions={[{ label: t`Search`, onPress: () => handleSubmit(destination) }]}
      onCancel={closeDialog}
    >
      <DestinationField
        autoFocus
        platform={platform}
        route={route}
        value={input}
        destination={destination}
        hasSubmitted={hasSubmitted}
        onChange={setInput}
        onSubmit={handleSubmit}
        onOpenSheet={(params) => {
          closeDialog();
          navigation.navigate("PurposeSheet", params);
        }}
      />
    </Dialog>
  );
}

export function SessionDialog(props: SessionProps) {
  const { t } = useLingui();
  const { sessions, webSession } = useApp();
  const dialog = useStore(webSession.state, (state) => state.dialog);
  if (dialog === undefined) return null;
  if (dialog === "query") return <QueryDialog {...props} />;
  return (
    <Dialog
      title={t`End this session?`}
      actions={[{ label: t`End`, onPress: () => sessions.endSession("user") }]}
      cancelLabel={t`Stay`}
      onCancel={() => webSession.setDialog(undefined)}
    />
  );
}
