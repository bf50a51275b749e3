import { fireEvent, render, screen } from "@testing-library/react-native";

import { TranslateAction } from "@/components/translation/TranslateAction";
import type { RecordTranslation } from "@/hooks/translation/use-record-translation";
import "@/lib/i18n";

function renderAction(overrides: Partial<RecordTranslation>) {
  const translation: RecordTranslation = {
    languages: [{ code: "lt", name: "Lietuvių" }],
    status: "original",
    translate: jest.fn(),
    retry: jest.fn(),
    showOriginal: jest.fn(),
    ...overrides,
  };
  render(<TranslateAction translation={translation} />);
  return translation;
}

test("it is absent when no language is offered", () => {
  renderAction({ languages: [] });

  expect(screen.queryByRole("button")).toBeNull();
});

test("with one language it translates without asking which", () => {
  const { translate } = renderAction({});
  fireEvent.press(screen.getByRole("button", { name: "Translate" }));

  expect(translate).toHaveBeenCalledWith("lt");
});

test("a failure offers Retry", () => {
  const { retry } = renderAction({ status: "failed" });
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(retry).toHaveBeenCalled();
});
