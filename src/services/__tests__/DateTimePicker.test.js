import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DateTimePicker from "../DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 11, 9, 41);
const PICKED_DATE = new Date(2027, 0, 14, 9, 41);

function renderPicker(overrides) {
  const props = {
    mode: "date",
    value: INITIAL_DATE,
    label: "Due date",
    is24Hour: true,
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe("on iOS", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
  });

  test.each([
    ["date", "inline"],
    ["time", "spinner"],
  ])("displays the %s mode as %s", (mode, display) => {
    renderPicker({ mode });

    expect(screen.getByLabelText("Due date")).toHaveProp("display", display);
  });

  test("reports a change and stays open", () => {
    const { onChange, onClose } = renderPicker();

    fireEvent(
      screen.getByLabelText("Due date"),
      "valueChange",
      {},
      PICKED_DATE,
    );

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  test("opens a dialog with the value and the hour cycle", () => {
    renderPicker({ mode: "time" });

    expect(getDialogOptions()).toMatchObject({
      mode: "time",
      value: INITIAL_DATE,
      is24Hour: true,
    });
  });

  test("reports a confirmed date and closes", () => {
    const { onChange, onClose } = renderPicker();

    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("closes without a change when the dialog is cancelled", () => {
    const { onChange, onClose } = renderPicker();

    getDialogOptions().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("does not reopen the dialog when a callback changes", () => {
    const props = renderPicker();

    screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("dismisses the dialog on unmount", () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
});
