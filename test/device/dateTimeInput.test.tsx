import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimeInput } from "../../device/DateTimeInput";

// The whole of components/ui would load Reanimated, the keyboard controller and every icon.
jest.mock("@/components/ui", () => ({
  ...jest.requireActual("@/components/ui/Text"),
  ...jest.requireActual("@/components/ui/Touchable"),
}));

const INITIAL_DATE = new Date(2027, 0, 8, 18, 0);
const PICKED_DATE = new Date(2027, 0, 8, 19, 30);

function renderInput(os) {
  jest.replaceProperty(Platform, "OS", os);
  const onChange = jest.fn();
  render(
    <DateTimeInput
      is24Hour
      mode="time"
      label="Starts"
      value={INITIAL_DATE}
      displayValue="18:00"
      locale="de-DE"
      onChange={onChange}
    />,
  );
  return onChange;
}

describe("iOS", () => {
  const getNativePicker = () => screen.UNSAFE_getByType("RNDateTimePicker");

  test("the inline picker receives the value, locale and label", () => {
    renderInput("ios");
    expect(getNativePicker().props).toMatchObject({
      accessibilityLabel: "Starts",
      date: INITIAL_DATE.getTime(),
      displayIOS: "compact",
      locale: "de-DE",
      mode: "time",
    });
  });

  test("a native change reaches onChange as a date", () => {
    const onChange = renderInput("ios");
    fireEvent(getNativePicker(), "change", { nativeEvent: { timestamp: PICKED_DATE.getTime() } });
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
});

describe("Android", () => {
  /** Jest resolves the library's iOS files, in which `open` reaches no native module. */
  function openDialog() {
    const openMock = jest.spyOn(DateTimePickerAndroid, "open").mockReset();
    fireEvent.press(screen.getByRole("button", { name: "Starts, 18:00" }));
    return openMock.mock.lastCall[0];
  }

  test("the button opens the dialog at the value", () => {
    renderInput("android");
    expect(openDialog()).toMatchObject({ mode: "time", value: INITIAL_DATE, is24Hour: true });
  });

  test("the dialog's result reaches onChange", () => {
    const onChange = renderInput("android");
    openDialog().onValueChange({}, PICKED_DATE);
    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
});
