import { fireEvent, render, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Image } from "react-native";

import { Markdown } from "@/components/handbook/Markdown";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

test("steps are numbered from the list's first number", () => {
  render(<Markdown markdown={"3. Stop\n3. Clean"} />);
  expect(screen.root).toHaveTextContent("3Stop4Clean");
});

test("a quoted step keeps its number in the procedure", () => {
  render(<Markdown markdown="1. Clean" stepNumber={7} />);
  expect(screen.root).toHaveTextContent("7Clean");
});

test("a table shows its cells, with escapes resolved", () => {
  render(<Markdown markdown={"| Note | Size |\n| --- | --- |\n| €5 \\| €10 | 2\\*3 |"} />);
  expect(screen.root).toHaveTextContent("NoteSize€5 | €102*3");
});

test("a checkbox item shows no source marker", () => {
  render(<Markdown markdown={"- [x] Stop\n\n- [ ] Clean"} />);
  expect(screen.root).not.toHaveTextContent(/\[/);
});

test("HTML stays text", () => {
  render(<Markdown markdown="Greet <guest name> & say <b>hello</b>" />);
  expect(screen.getByText("Greet <guest name> & say <b>hello</b>")).toBeVisible();
});

test("an image is replaced by its description", () => {
  render(<Markdown markdown="![The safe](https://example.com/safe.png)" />);
  expect(screen.getByText("The safe")).toBeVisible();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test("only an http(s) link can be opened", () => {
  render(<Markdown markdown="[a](javascript:run) [b](tel:112) [manual](https://example.com/m)" />);
  fireEvent.press(screen.getByRole("link"));
  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/m");
});

test.each([20, 20_000])("%i nested quotes still show their text", (depth) => {
  render(<Markdown markdown={`${">".repeat(depth)} Hot`} />);
  expect(screen.getByText(/Hot/)).toBeVisible();
});
