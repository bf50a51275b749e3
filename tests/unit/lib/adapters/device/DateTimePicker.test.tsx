import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { DialogDateTimePicker, InlineDateTimePicker } from "@/lib/adapters/device/DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;

function createProps() {
  return {
    mode: "date",
    value: "2027-01-11",
    locale: "en",
    onChange: jest.fn(),
    onClose: jest.fn(),
  } as const;
}

beforeEach(() => openDialog.mockClear());

test.each([
  ["date", "2027-03-28"],
  ["time", "03:30"],
] as const)("the %s %s survives a round trip through the native picker", (mode, value) => {
  const props = createProps();
  render(<InlineDateTimePicker {...props} mode={mode} value={value} />);

  fireEvent(screen.root, "valueChange", {}, screen.root.props.value);

  expect(props.onChange).toHaveBeenCalledWith(value);
});

test("the dialog stays open across renders and reports to the latest callback", () => {
  const props = createProps();
  render(<DialogDateTimePicker {...createProps()} />);
  screen.rerender(<DialogDateTimePicker {...props} />);

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 3, 23, 30));

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(props.onChange).toHaveBeenCalledWith("2027-02-03");
  expect(props.onClose).toHaveBeenCalled();
});

test("dismissing the dialog changes nothing", () => {
  const props = createProps();
  render(<DialogDateTimePicker {...props} />);

  openDialog.mock.lastCall[0].onDismiss();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalled();
});
