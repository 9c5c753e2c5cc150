import { createStore } from "zustand/vanilla";

import { PHONE_OS } from "@/constants/os";
import {
  applyProfileDomain,
  findProfileDomain,
  isTypedDestination,
  resolveDestination,
} from "@/lib/destination";
import { isProActive } from "@/lib/entitlement";
import { buildGuardScript } from "@/lib/guardScript";
import { selectFeedHideRules } from "@/lib/hidePreferences";
import { getNoticeExit, getNoticeVerdict } from "@/lib/page/notice";
import { createPageState, getLatestUrl, getReloadUrl, type PageState } from "@/lib/page/pageState";
import { getRouteAccess, type RouteAccess } from "@/lib/routeAccess";
import { getUrlPolicy } from "@/lib/urlPolicy";
import { getMinutesLeft } from "@/lib/usage";
import { getUserAgent } from "@/lib/userAgent";
import { getPlatform, getRoute, PLATFORMS } from "@/platforms";
import type { PageDestination } from "@/types/destination";
import type { Platform, Route } from "@/types/platform";
import type { AccountProfile, Session } from "@/types/records";
import type { UrlPolicy } from "@/types/verdict";

import { createPageController } from "./page/pageController";
import type { WebSessionState } from "./page/webSessionState";
import type { ProfileStore } from "./profileStore";
import type { SessionStore } from "./sessionStore";
import type { StoreContext } from "./storeContext";

interface SessionRequest {
  platform: Platform;
  route: Route;
  profile: AccountProfile | undefined;
  durationMin: number;
  destination: PageDestination;
}

const getPath = (url: string) => url.split(/[?#]/, 1)[0];

/** Opens sessions, and gives the open one its page. */
export function createWebSessionStore(
  context: StoreContext,
  sessions: SessionStore,
  profiles: ProfileStore,
) {
  const { clock, records, siteData, time } = context;
  const state = createStore<WebSessionState>(() => ({
    isScreenFocused: false,
    isSuspended: true,
    isViewDiscarded: false,
  }));
  const getRecords = records.state.getState;
  const getSession = () => sessions.state.getState().session;
  const isPro = () => isProActive(getRecords().entitlement, clock.getWallTime());
  const getProfile = ({ profileId, platformId }: Session) =>
    getRecords().profiles[profileId] ?? profiles.ensureProfile(platformId);

  const policy: UrlPolicy = (url, currentUrl) => {
    const session = getSession();
    if (!session) return { kind: "app" };
    return getUrlPolicy(getPlatform(session.platformId), session.routeId)(url, currentUrl);
  };
  const { goBackInHistory, ...controller } = createPageController(context, sessions, state, policy);

  async function buildSurfaceConfig(session: Session) {
    const platform = getPlatform(session.platformId);
    const { settings, platformPrefs } = getRecords();
    const hideRules = [
      ...selectFeedHideRules(platform, platformPrefs[platform.id], isPro()),
      ...platform.hideRules.filter((rule) => rule.isAdFilter && settings.ytAdsFilter),
    ];
    return {
      script: buildGuardScript({ platform, purpose: session.routeId, hideRules }),
      userAgent: getUserAgent(platform, getRoute(platform, session.routeId), PHONE_OS),
      storageKey: await profiles.resolveStorageKey(getProfile(session)),
    };
  }

  /** Mounts a fresh view at the user's request, so earlier redirects to a feed no longer count. */
  async function loadUrl(url: string) {
    const session = getSession();
    if (!session) return;
    const page = { ...createPageState(url, state.getState().page), untouchedLoadCount: 1 };
    state.setState({ page });
    if (state.getState().surfaceConfig) return;
    const surfaceConfig = await buildSurfaceConfig(session).catch(() => undefined);
    if (getSession()?.id !== session.id) return;
    const canLoad = surfaceConfig && !profiles.state.getState().isEngineOutdated;
    state.setState(canLoad ? { surfaceConfig } : { page: { ...page, hasFailed: true } });
  }

  function openDestination(destination: PageDestination) {
    state.setState({ destination, dialog: undefined });
    const { page } = state.getState();
    // A query keeps the page's history. A link gets a fresh view, or one short video pasted
    // after another would be judged as a swipe.
    if (page && !page.hasFailed && destination.source !== "link")
      controller.openUrl(destination.url);
    else void loadUrl(destination.url);
  }

  /** Decides again, since the time may have moved on while the sheet was open. */
  function openSession(request: SessionRequest): RouteAccess {
    const { platform, route, durationMin, destination } = request;
    time.refreshTime();
    const access = getRouteAccess(route, getRecords(), clock.getWallTime());
    if (access !== "open") return access;

    const profileId = (request.profile ?? profiles.ensureProfile(platform.id)).id;
    const minutesLeft = getMinutesLeft(getRecords(), clock.getWallTime());
    const plannedMin = route.id === "timed" ? Math.min(durationMin, minutesLeft) : durationMin;
    profiles.updatePlatformPref(platform.id, { lastProfileId: profileId });
    sessions.startSession({
      platformId: platform.id,
      routeId: route.id,
      profileId,
      plannedMin,
      hasInput: isTypedDestination(route.id, destination),
    });
    openDestination(destination);
    return access;
  }

  /** What `input` leads to within the open session. */
  function resolveInput(input: string) {
    const session = getSession();
    if (!session) return undefined;
    return resolveDestination({
      platform: getPlatform(session.platformId),
      routeId: session.routeId,
      input,
      platforms: PLATFORMS,
      profileDomain: getProfile(session).domain ?? undefined,
    });
  }

  function openSignIn() {
    const session = getSession();
    if (!session) return;
    const platform = getPlatform(session.platformId);
    const domain = getProfile(session).domain ?? undefined;
    void loadUrl(applyProfileDomain(platform, platform.signInUrl, domain));
  }

  /** Back walks the page's history and offers End on the first page. */
  function goBack() {
    const { page } = state.getState();
    const offerEnd = () => state.setState({ dialog: "end" });
    if (!page || getSession()?.state !== "active") return offerEnd();
    if (page.hasFailed) {
      const { standaloneUrl } = page;
      return standaloneUrl && standaloneUrl !== getLatestUrl(page)
        ? loadUrl(standaloneUrl)
        : offerEnd();
    }
    if (getNoticeVerdict(page)) return controller.leaveNotice();
    return page.canGoBack ? goBackInHistory() : offerEnd();
  }

  function flushLogins() {
    const { surfaceConfig } = state.getState();
    // Best effort: the web engine also writes its cookies on a schedule of its own.
    if (surfaceConfig) void Promise.allSettled([siteData.flushStore(surfaceConfig.storageKey)]);
  }

  function handlePageChange(session: Session, page: PageState, previous?: PageState) {
    const platform = getPlatform(session.platformId);
    const hasNewPath = !previous || getPath(getLatestUrl(page)) !== getPath(getLatestUrl(previous));
    if (hasNewPath && getRoute(platform, session.routeId).tier === "pro" && !isPro()) {
      // Screens must see the lapse too, or the Paywall would close as soon as it opens.
      time.refreshTime();
      return sessions.endSession("pro-lapsed");
    }
    if (page.currentUrl === undefined || page.currentUrl === previous?.currentUrl) return;
    const profile = getProfile(session);
    const domain = findProfileDomain(platform, page.currentUrl);
    if (domain && domain !== profile.domain) records.putItem("profiles", { ...profile, domain });
  }

  state.subscribe(({ page }, previous) => {
    const session = getSession();
    if (session && page && page !== previous.page) handlePageChange(session, page, previous.page);
  });
  state.subscribe(() => {
    const { page, isScreenFocused } = state.getState();
    sessions.setPageActive(isScreenFocused && page !== undefined && !page.hasFailed);
  });
  sessions.state.subscribe(({ session }, previous) => {
    if (session?.state === "expired" && previous.session?.state === "active")
      state.setState({ dialog: undefined });
    if (session || !previous.session) return;
    flushLogins();
    const { isScreenFocused, isSuspended } = state.getState();
    state.setState({ isScreenFocused, isSuspended, isViewDiscarded: false }, true);
  });
  time.onForegroundChange((isForeground) => {
    if (!isForeground) flushLogins();
  });

  // A session that survived a kill reopens its route, or asks for its input again.
  const resumed = getSession()?.hasInput ? undefined : resolveInput("");
  if (resumed?.kind === "page") openDestination(resumed);

  return {
    ...controller,
    state,
    openSession,
    openDestination,
    resolveInput,
    openSignIn,
    goBack,
    retryLoad: (page: PageState) => loadUrl(getReloadUrl(page, policy)),
    getNoticeExit: (page: PageState) => getNoticeExit(page, policy),
    setDialog: (dialog: WebSessionState["dialog"]) => state.setState({ dialog }),
    setScreenFocused: (isScreenFocused: boolean) => state.setState({ isScreenFocused }),
  };
}
