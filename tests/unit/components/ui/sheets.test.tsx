import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { type ReactNode, useState } from "react";
import { Modal, type TextInput } from "react-native";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { Sheet } from "@/components/ui/Sheet";
import { getErrorText } from "@/lib/i18n";

function renderOpenSheet(
  renderSheet: (props: { visible: boolean; onClose: () => void; title: string }) => ReactNode,
) {
  function SheetOwner() {
    const [visible, setVisible] = useState(true);
    return renderSheet({ visible, onClose: () => setVisible(false), title: "Sheet title" });
  }
  render(<SheetOwner />);
}

const pressButton = (name: string) => userEvent.press(screen.getByRole("button", { name }));
const pressAndroidBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
const isSheetOpen = () => screen.queryByText("Sheet title") !== null;

test("an action runs once, after its sheet is gone", async () => {
  const onPress = jest.fn(isSheetOpen);
  renderOpenSheet((props) => <ActionSheet {...props} actions={[{ label: "Camera", onPress }]} />);

  await pressButton("Camera");

  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  expect(onPress).toHaveReturnedWith(false);
});

test("the initial field takes the focus once the sheet is shown", async () => {
  const input = { focus: jest.fn() } as unknown as TextInput;
  renderOpenSheet((props) => <Sheet {...props} initialFocusRef={{ current: input }} />);

  screen.UNSAFE_getByType(Modal).props.onShow();

  await waitFor(() => expect(input.focus).toHaveBeenCalledTimes(1));
});

test("Android back closes a confirmation without confirming", async () => {
  const onDone = jest.fn();
  renderOpenSheet((props) => <ConfirmSheet {...props} confirmLabel="Delete" onDone={onDone} />);

  await pressAndroidBack();

  expect(isSheetOpen()).toBe(false);
  expect(onDone).not.toHaveBeenCalled();
});

test("a confirmation stays open until its request succeeds", async () => {
  let resolveRequest = () => {};
  const request = new Promise<void>((resolve) => (resolveRequest = resolve));
  const onDone = jest.fn();
  renderOpenSheet((props) => (
    <ConfirmSheet {...props} confirmLabel="Delete" onConfirm={() => request} onDone={onDone} />
  ));

  await pressButton("Delete");
  await pressAndroidBack();
  expect(isSheetOpen()).toBe(true);

  await act(async () => resolveRequest());
  expect(isSheetOpen()).toBe(false);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test("a blank reason is refused at the field", async () => {
  const onConfirm = jest.fn();
  renderOpenSheet((props) => <ReasonSheet {...props} confirmLabel="Skip" onConfirm={onConfirm} />);

  fireEvent.changeText(screen.getByLabelText("Reason"), "  ");
  await pressButton("Skip");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
  expect(onConfirm).not.toHaveBeenCalled();
});

test("a failed request shows its error and keeps the reason", async () => {
  const onConfirm = jest.fn().mockRejectedValue({ code: "offline" });
  renderOpenSheet((props) => <ReasonSheet {...props} confirmLabel="Skip" onConfirm={onConfirm} />);

  fireEvent.changeText(screen.getByLabelText("Reason"), "Closed today ");
  await pressButton("Skip");

  expect(await screen.findByText(getErrorText("offline"))).toBeOnTheScreen();
  expect(onConfirm).toHaveBeenCalledWith("Closed today");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Closed today ");
});

test("a search finds the last of 400 options, ignoring diacritics", async () => {
  const options = Array.from({ length: 400 }, (_, value) => ({ value, label: `Rūta ${value}` }));
  const onSelect = jest.fn();
  renderOpenSheet((props) => (
    <OptionSheet {...props} searchable options={options} value={0} onSelect={onSelect} />
  ));

  fireEvent.changeText(screen.getByLabelText("Search"), "ruta 399");
  await userEvent.press(screen.getByRole("radio", { name: "Rūta 399" }));

  expect(onSelect).toHaveBeenCalledWith(399);
  expect(isSheetOpen()).toBe(false);
});
