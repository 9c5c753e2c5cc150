import { nativeHandler, resetNativeNotifier, tapNotification } from "./mocks/nativeNotifier";

import { createNotifier } from "../../device/notifier";
import { createResponse } from "./fixtures/notifier";
import { nativeEvents } from "./mocks/nativeEvents";

const TAP = { reminderId: "reminder-1", platformId: "instagram" };

const handleTap = jest.fn();
let notifier;

beforeEach(() => {
  resetNativeNotifier("ios");
  notifier = createNotifier();
});

test("shows a notification while the app is in the foreground", async () => {
  const behavior = new Promise((resolve) => {
    nativeHandler.handleNotificationAsync.mockImplementationOnce((_id, value) => resolve(value));
  });
  const { notification } = createResponse(TAP);
  nativeEvents.emit("onHandleNotification", { id: "delivery-1", notification });
  expect(await behavior).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe("onTap", () => {
  test("delivers a tap while the app runs", () => {
    notifier.onTap(handleTap);
    tapNotification(createResponse(TAP));
    expect(handleTap.mock.calls).toEqual([[TAP]]);
  });

  test("delivers the tap that launched the app", () => {
    tapNotification(createResponse(TAP));
    notifier.onTap(handleTap);
    expect(handleTap.mock.calls).toEqual([[TAP]]);
  });

  test("delivers the launch tap once when it also arrives as an event", () => {
    tapNotification(createResponse(TAP));
    notifier.onTap(handleTap);
    tapNotification(createResponse(TAP));
    expect(handleTap).toHaveBeenCalledTimes(1);
  });

  test("delivers each occurrence of a repeating reminder", () => {
    notifier.onTap(handleTap);
    tapNotification(createResponse(TAP, Date.UTC(2027, 0, 15, 9)));
    tapNotification(createResponse(TAP, Date.UTC(2027, 0, 16, 9)));
    expect(handleTap).toHaveBeenCalledTimes(2);
  });

  test("does not replay a delivered tap to a later subscriber", () => {
    const unsubscribe = notifier.onTap(jest.fn());
    tapNotification(createResponse(TAP));
    unsubscribe();
    notifier.onTap(handleTap);
    expect(handleTap).not.toHaveBeenCalled();
  });

  test("stops after unsubscribing", () => {
    const unsubscribe = notifier.onTap(handleTap);
    unsubscribe();
    tapNotification(createResponse(TAP));
    expect(handleTap).not.toHaveBeenCalled();
  });

  test.each([undefined, { reminderId: "reminder-1" }, { ...TAP, reminderId: 1 }])(
    "ignores the malformed data %j",
    (data) => {
      notifier.onTap(handleTap);
      tapNotification(createResponse(data));
      expect(handleTap).not.toHaveBeenCalled();
    },
  );
});
