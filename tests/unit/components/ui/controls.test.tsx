import { render, screen, userEvent } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { DayStepper } from "@/components/ui/DayStepper";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { FakeDateTimePicker } from "@/dev/adapters/FakeDateTimePicker";
import { AdaptersContext } from "@/lib/adapters/context";
import type { Adapters } from "@/lib/adapters/types";

const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole("button", { name }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["disabled", 0],
  ["loading", 0],
  ["blocked", 1],
])("a tap on a %s button makes %i calls", async (state, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Complete" onPress={onPress} {...{ [state]: true }} />);

  await pressButton("Complete");

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test("a row with a toggle is one switch", async () => {
  const onChange = jest.fn();
  render(<ListRow title="Photo required" toggle={{ value: true, onChange }} />);

  await userEvent.press(screen.getByRole("switch", { name: "Photo required", checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test("a stepper stays within its bounds", async () => {
  const onChange = jest.fn();
  render(<Stepper label="Radius" value={25} min={25} max={40} step={25} onChange={onChange} />);

  await pressButton("Decrease: Radius");
  await pressButton("Increase: Radius");

  expect(onChange.mock.calls).toEqual([[40]]);
});

test("progress toward a maximum of 0 is 0", () => {
  render(<ProgressBar label="Tasks done" value={0} max={0} />);

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
});

test("an error boundary renders its children again on Retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const getText = jest.fn((): string => {
    throw new Error("Render failed");
  });
  const Child = () => <Text>{getText()}</Text>;
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  getText.mockReturnValue("Recovered");
  await pressButton("Retry");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});

test("an error boundary reports an error in the first render", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const onError = jest.fn();
  const Child = () => {
    throw new Error("Render failed");
  };

  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );

  expect(onError).toHaveBeenCalledTimes(1);
});

describe("DayStepper", () => {
  function renderDayStepper(dateTimePickerPresentation = "inline") {
    const onChange = jest.fn();
    render(
      <AdaptersContext
        value={{ DateTimePicker: FakeDateTimePicker, dateTimePickerPresentation } as Adapters}
      >
        <DayStepper
          value="2027-01-11"
          today="2027-01-11"
          maximumDate="2027-01-11"
          onChange={onChange}
        />
      </AdaptersContext>,
    );
    return onChange;
  }

  test("does not step past its last day", async () => {
    const onChange = renderDayStepper();

    await pressButton("Next day");
    await pressButton("Previous day");

    expect(onChange.mock.calls).toEqual([["2027-01-10"]]);
  });

  test.each(["inline", "dialog"])(
    "reports a day picked in the %s picker once",
    async (presentation) => {
      const onChange = renderDayStepper(presentation);

      await pressButton(/Choose a day/);
      await userEvent.press(screen.getByTestId("date-2027-01-05"));
      if (presentation === "inline") await pressButton("Done");

      expect(onChange.mock.calls).toEqual([["2027-01-05"]]);
    },
  );
});
