import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { PURPOSE_ICONS } from "@/components/purpose/purposeIcons";
import { FieldError, type ButtonProps } from "@/components/ui";
import { ExternalLinkIcon, ShieldCheckIcon, SignpostIcon } from "@/components/ui/icons";
import { useApp } from "@/hooks/useApp";
import { getPurposeName } from "@/i18n/messages";
import { findPlatformByUrl } from "@/lib/destination";
import type { NoticeExit } from "@/lib/page/notice";
import type { NoticeVerdict } from "@/lib/page/pageState";
import { getRoute, PLATFORMS } from "@/platforms";

import { Notice } from "./Notice";
import type { SessionProps } from "./sessionProps";

interface NoticeProps<
  Kind extends NoticeVerdict["kind"] = NoticeVerdict["kind"],
> extends SessionProps {
  verdict: Extract<NoticeVerdict, { kind: Kind }>;
  exit: NoticeExit;
}

/** Back, or End where there is no page to return to. */
function useExitAction(exit: NoticeExit): ButtonProps {
  const { t } = useLingui();
  const { sessions, webSession } = useApp();
  return exit === "none"
    ? { label: t`End`, onPress: () => sessions.endSession("user") }
    : { label: t`Back`, onPress: webSession.leaveNotice };
}

function FeedNotice({ platform, route, verdict: { singleItemUrl }, exit }: NoticeProps<"feed">) {
  const { t } = useLingui();
  const { sessions, webSession } = useApp();
  const platformName = platform.name;
  const purposeName = getPurposeName(route.id);
  const messages: Partial<Record<NoticeExit, string>> = {
    "continue-to-route": t`Back continues to ${purposeName}.`,
    "retry-route": t`${platformName} sent you there instead. Back tries once more.`,
    none: t`${platformName} keeps sending you there. Signing in may help.`,
  };
  // Several sites go to their feed once a post is sent.
  const mayHavePosted = route.id === "post" && messages[exit] === undefined;

  return (
    <Notice
      icon={ShieldCheckIcon}
      title={t`This leads to a feed — not part of your purpose`}
      message={mayHavePosted ? t`If you've posted, you're done.` : messages[exit]}
      actions={[
        exit === "none" && { label: t`Sign in`, onPress: webSession.openSignIn },
        useExitAction(exit),
        mayHavePosted && { label: t`End`, onPress: () => sessions.endSession("user") },
        singleItemUrl !== undefined && {
          label: t`Watch only this one`,
          onPress: () => webSession.openUrl(singleItemUrl),
        },
      ]}
    />
  );
}

function PurposeNotice({
  platform,
  route,
  verdict: { routeId, url },
  exit,
}: NoticeProps<"purpose">) {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { unavailableReason } = getRoute(platform, routeId);
  const purposeName = getPurposeName(routeId);
  const currentPurposeName = getPurposeName(route.id);
  const openSheet = () =>
    navigation.navigate("PurposeSheet", { platformId: platform.id, routeId, input: url });

  return (
    <Notice
      icon={PURPOSE_ICONS[routeId]}
      title={t`This page belongs to ${purposeName}`}
      message={
        unavailableReason ? i18n._(unavailableReason) : t`You came for ${currentPurposeName}.`
      }
      actions={[
        useExitAction(exit),
        !unavailableReason && { label: t`Switch to ${purposeName}`, onPress: openSheet },
      ]}
    />
  );
}

function ExternalNotice({ platform, verdict: { host, url }, exit }: NoticeProps<"external">) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { links } = useApp().services;
  const exitAction = useExitAction(exit);
  const [error, setError] = useState<string>();
  const targetPlatform = findPlatformByUrl(PLATFORMS, url);
  const platformName = (targetPlatform ?? platform).name;

  // The system would hand a platform's link to its native app, feed and all.
  if (targetPlatform) {
    const openSheet = () =>
      navigation.navigate("PurposeSheet", { platformId: targetPlatform.id, input: url });
    return (
      <Notice
        icon={SignpostIcon}
        title={t`This link leads to ${platformName}`}
        actions={[exitAction, { label: t`Continue to ${platformName}`, onPress: openSheet }]}
      />
    );
  }

  const openBrowser = () => links.openUrl(url).catch(() => setError(t`Couldn't open the browser.`));
  return (
    <Notice
      icon={ExternalLinkIcon}
      title={t`This link leaves ${platformName}`}
      message={host}
      actions={[exitAction, { label: t`Open in browser`, onPress: openBrowser }]}
    >
      <FieldError message={error} />
    </Notice>
  );
}

export function VerdictNotice({ verdict, ...props }: NoticeProps) {
  switch (verdict.kind) {
    case "feed":
      return <FeedNotice verdict={verdict} {...props} />;
    case "purpose":
      return <PurposeNotice verdict={verdict} {...props} />;
    case "external":
      return <ExternalNotice verdict={verdict} {...props} />;
  }
}
