import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { showErrorToast, showToast } from "../../src/presentation/toast";
import { advanceTime, renderApp } from "../renderApp";
import { openTab, pressButton } from "../userActions";

beforeEach(() => renderApp());

const getToasts = () =>
  screen.queryAllByTestId("toast", { includeHiddenElements: true });

test("a toast takes its own space in the screen's scroll frame", () => {
  act(() => showToast("Saved."));

  const frame = screen.getByTestId("screen-scroll-frame");
  expect(within(frame).getByTestId("toast-slot")).toHaveTextContent(/Saved/);
});

test("scrolling content keeps the height of its frame beside a toast", () => {
  const frame = screen.getByTestId("screen-scroll-frame");
  fireEvent(frame, "layout", { nativeEvent: { layout: { height: 500 } } });

  act(() => showToast("Saved."));

  const [scrollView] = frame.findAll(
    (node) => node.props.contentContainerStyle,
  );
  expect(scrollView.props.contentContainerStyle).toContainEqual({
    minHeight: 500,
  });
});

test("a toast moves to the screen that gains focus", async () => {
  act(() => showToast("Saved."));

  await openTab("Library");

  expect(getToasts()).toEqual([screen.getByTestId("toast")]);
});

test("a later toast stays for its own duration", async () => {
  act(() => showToast("First."));
  await advanceTime(2000);
  act(() => showToast("Second."));

  await advanceTime(2000);

  expect(screen.getByText("Second.")).toBeOnTheScreen();
});

test("a toast hides after its duration", async () => {
  act(() => showToast("Saved."));

  await advanceTime(2500);

  expect(getToasts()).toHaveLength(0);
});

test("an open sheet hides a confirmation", async () => {
  await pressButton("Display settings");

  act(() => showToast("Saved."));

  expect(getToasts()).toHaveLength(0);
});

test("an open sheet shows an error once", async () => {
  await pressButton("Display settings");

  act(() => showErrorToast("Not saved."));
  await advanceTime();

  expect(getToasts()).toHaveLength(1);
});
