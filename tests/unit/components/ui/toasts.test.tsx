import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Modal } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { ToastProvider, useToast } from "@/components/ui/ToastProvider";
import "@/lib/i18n";

function showToast({ isSheetOpen = false, onUndo = () => {} } = {}) {
  function Trigger() {
    const toast = useToast();
    return (
      <Button
        label="Show"
        onPress={() => toast.success("Completed", { action: { label: "Undo", onPress: onUndo } })}
      />
    );
  }
  render(
    <ToastProvider>
      <Trigger />
      <Sheet visible={isSheetOpen} onClose={() => {}} />
    </ToastProvider>,
  );
  fireEvent.press(screen.getByText("Show"));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a success toast plays a haptic", () => {
  showToast();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test("a toast disappears after its duration", () => {
  showToast();
  expect(screen.getByText("Completed")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(7000));

  expect(screen.queryByText("Completed")).toBeNull();
});

test("a toast's action runs and removes the toast", () => {
  const onUndo = jest.fn();
  showToast({ onUndo });

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Completed")).toBeNull();
});

test("while a sheet is open, the toast appears only inside its modal", () => {
  showToast({ isSheetOpen: true });

  expect(screen.getAllByText("Completed")).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Completed")).toBeOnTheScreen();
});
