import { useLingui } from "@lingui/react/macro";
import { View } from "react-native";
import { useStore } from "zustand";

import { Skeleton } from "@/components/placeholders/Skeleton";
import { TouchBlocker } from "@/components/ui";
import { SearchIcon } from "@/components/ui/icons";
import { useApp } from "@/hooks/useApp";
import { getNoticeVerdict } from "@/lib/page/notice";
import { isPageLoading } from "@/lib/page/pageState";

import { LoadErrorNotice } from "./LoadErrorNotice";
import { Notice } from "./Notice";
import type { SessionProps } from "./sessionProps";
import { TimeUpNotice } from "./TimeUpNotice";
import { VerdictNotice } from "./VerdictNotice";

/** Covers the whole page unless it is allowed and guarded, in a focused, active session. */
export function SessionCover({ platform, route }: SessionProps) {
  const { t } = useLingui();
  const { sessions, webSession } = useApp();
  const isExpired = useStore(sessions.state, ({ session }) => session?.state === "expired");
  const page = useStore(webSession.state, (state) => state.page);
  const isScreenFocused = useStore(webSession.state, (state) => state.isScreenFocused);

  const verdict = page && getNoticeVerdict(page);

  function renderContent() {
    if (isExpired) return <TimeUpNotice platform={platform} route={route} />;
    if (!page) {
      return (
        <Notice
          icon={SearchIcon}
          title={t`Pick up where you left off`}
          message={t`Errand doesn't keep your searches, so type it again. Your timer is paused.`}
          actions={[{ label: t`Search again`, onPress: () => webSession.setDialog("query") }]}
        />
      );
    }
    if (page.hasFailed) return <LoadErrorNotice onRetry={() => void webSession.retryLoad(page)} />;

    if (verdict) {
      return (
        <VerdictNotice
          platform={platform}
          route={route}
          verdict={verdict}
          exit={webSession.getNoticeExit(page)}
        />
      );
    }
    return isPageLoading(page) ? <Skeleton label={t`Loading the page`} blockCount={6} /> : null;
  }

  const content = renderContent();
  return (
    <>
      {(content !== null || !isScreenFocused) && (
        <View testID="session-cover" className="absolute inset-0 overflow-hidden bg-page">
          {content}
        </View>
      )}
      <TouchBlocker key={`${isExpired} ${verdict?.kind}`} />
    </>
  );
}
