import {
  createServices,
  fillSearchForm,
  getRouteNames,
  launchApp,
  openScreen,
  pressSystemBack,
  startSession,
} from "./support/appDriver";
import {
  advanceTime,
  flushUpdates,
  hideKeyboard,
  pressText,
  setAppState,
  showKeyboard,
} from "./support/nativeUi";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { Countdown, CountdownMeter } from "@/components/session/Countdown";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import { parseKey } from "@/store/storage/format";

const REMINDER_TAP = { reminderId: "evening", platformId: "youtube" };
const SHEET_TITLE = "What do you need on YouTube?";

const getTimer = () => screen.getByRole("timer");
const listNodes = (root) => root.findAll(() => true);

async function tapReminder({ notifier }) {
  const [handleTap] = notifier.onTap.mock.lastCall;
  act(() => handleTap(REMINDER_TAP));
  await flushUpdates();
}

async function leaveAndReturn() {
  await setAppState("background");
  await setAppState("active");
}

describe("the countdown", () => {
  test("renders nothing but itself and its meter", async () => {
    await startSession(await launchApp());
    // The tab bar's mount animation ends in the first second.
    await advanceTime(SECOND_MS);
    const countdownNodes = [Countdown, CountdownMeter].flatMap((type) =>
      listNodes(screen.UNSAFE_getByType(type)),
    );
    // A component that renders gives each of its children a new props object.
    const previousProps = new Map(listNodes(screen.UNSAFE_root).map((node) => [node, node.props]));

    await advanceTime(SECOND_MS);

    const renderedNodes = listNodes(screen.UNSAFE_root).filter(
      (node) => node.props !== previousProps.get(node),
    );
    expect(renderedNodes.length).toBeGreaterThan(0);
    expect(renderedNodes.filter((node) => !countdownNodes.includes(node)).length).toBe(0);
  });

  test("never renders the web surface", async () => {
    const services = await launchApp();
    await startSession(services);
    services.WebSurface.mockClear();
    await advanceTime(MINUTE_MS);
    expect(getTimer()).toHaveTextContent("9:00");
    expect(services.WebSurface).not.toHaveBeenCalled();
  });

  test("changes its label once a minute", async () => {
    await startSession(await launchApp());
    await advanceTime(MINUTE_MS - SECOND_MS);
    expect(getTimer()).toHaveAccessibleName("10 minutes left");
    await advanceTime(SECOND_MS);
    expect(getTimer()).toHaveAccessibleName("9 minutes left");
  });

  test('stops while AppState is "inactive"', async () => {
    await startSession(await launchApp());
    await setAppState("inactive");
    await advanceTime(MINUTE_MS);
    await setAppState("active");
    await advanceTime(SECOND_MS);
    expect(getTimer()).toHaveTextContent("9:59");
  });
});

describe("the session screen", () => {
  test("answers the system's Back with the End dialog", async () => {
    await startSession(await launchApp());
    await pressSystemBack();
    expect(screen.getByText("End this session?")).toBeOnTheScreen();
  });

  test("leaves the stack on End", async () => {
    await startSession(await launchApp());
    await pressText("End");
    expect(getRouteNames()).toEqual(["Tabs"]);
  });
});

describe("the purpose sheet", () => {
  test("lists only the chosen purpose while the keyboard is open", async () => {
    await launchApp();
    await fillSearchForm();
    await showKeyboard();
    expect(screen.getByRole("radio")).toBeChecked();
    await hideKeyboard();
    expect(screen.getAllByRole("radio")).toHaveLength(6);
  });

  test("keeps the focused field mounted when the keyboard opens", async () => {
    await launchApp();
    await openScreen("PurposeSheet", { platformId: "youtube", routeId: "timed" });
    const field = screen.getByLabelText("Minutes");
    await showKeyboard();
    expect(field).toBeOnTheScreen();
  });

  test("starts one session on a double tap", async () => {
    await launchApp();
    await fillSearchForm();
    const confirmButton = screen.getByText("Search YouTube");
    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await flushUpdates();

    // A second session would have archived the first under "sessions".
    const storedGroups = (await AsyncStorage.getAllKeys()).map((key) => parseKey(key).group);
    expect(storedGroups).toContain("openSession");
    expect(storedGroups).not.toContain("sessions");
    expect(getRouteNames()).toEqual(["Tabs", "Session"]);
  });
});

describe("a reminder tap", () => {
  test("that launched the app opens its sheet", async () => {
    const services = createServices();
    services.notifier.onTap.mockImplementation((handleTap) => handleTap(REMINDER_TAP));
    await launchApp({}, services);
    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  });

  test("keeps the input of an open editor", async () => {
    const services = await launchApp();
    await openScreen("ReminderEditor");
    fireEvent.changeText(screen.getByLabelText("Title"), "Reply to comments");
    await tapReminder(services);
    await pressText("Not now");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Reply to comments");
  });

  test("in the background does not hide a long absence", async () => {
    const services = await launchApp();
    await startSession(services);
    await setAppState("background");
    await advanceTime(11 * MINUTE_MS);
    await tapReminder(services);
    await setAppState("active");
    expect(getRouteNames()).toEqual(["Tabs", "PurposeSheet"]);
  });

  // Android draws a Modal above every screen, and iOS dismisses it without telling React.
  test("hides an open dialog", async () => {
    const services = await launchApp();
    await startSession(services);
    await pressSystemBack();
    await tapReminder(services);
    expect(screen.queryByText("End this session?", { includeHiddenElements: true })).toBeNull();
  });

  // After a modal, native-stack defaults to "modal", which is a page sheet on iOS.
  test("over an editor leads to a full-screen session", async () => {
    const services = await launchApp();
    await openScreen("ReminderEditor");
    await tapReminder(services);
    await startSession(services);
    const topScreen = screen.UNSAFE_root.findAll((node) => node.props.stackPresentation).at(-1);
    expect(topScreen.props.stackPresentation).toBe("fullScreenModal");
  });
});

describe("the time zone reload", () => {
  test("runs on a return to the tabs", async () => {
    const { clock } = await launchApp();
    clock.syncTimeZone.mockClear();
    await leaveAndReturn();
    expect(clock.syncTimeZone).toHaveBeenCalled();
  });

  test.each([
    { name: "form", openView: () => openScreen("ReminderEditor"), closeLabel: "Cancel" },
    { name: "session", openView: startSession, closeLabel: "End" },
  ])("waits until the open $name closes", async ({ openView, closeLabel }) => {
    const services = await launchApp();
    await openView(services);
    services.clock.syncTimeZone.mockClear();

    await leaveAndReturn();
    expect(services.clock.syncTimeZone).not.toHaveBeenCalled();

    await pressText(closeLabel);
    expect(services.clock.syncTimeZone).toHaveBeenCalled();
  });
});
