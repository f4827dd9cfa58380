import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { advanceTime } from "./renderApp";

const FRAME_DURATION_MS = 17;
const SHEET_TRANSITION_MS = 300;

/** Lets the content of an `AfterFirstFrame` mount. */
export const waitForFrame = () => advanceTime(FRAME_DURATION_MS);

/** Presses the last match, which is the topmost when a screen has several. */
export async function pressByRole(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime();
}

export const pressButton = (name) => pressByRole("button", name);
export const pressOption = (name) => pressByRole("radio", name);
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
export const openTab = (name) => pressByRole(TAB_ROLE, name);

/** Presses a button that closes the sheet, and waits until it has closed. */
export async function submitSheet(name) {
  await pressButton(name);
  await advanceTime(SHEET_TRANSITION_MS);
}

/** Presses the row `name` of the current screen's More options menu. */
export async function pressMenuItem(name) {
  await pressButton("More options");
  await submitSheet(name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pickDateTime(label, date) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent(screen.getByLabelText(label), "change", date);
  await advanceTime();
}

export async function runAccessibilityAction(element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}

export async function setEnergyLevel(level) {
  const getSlider = () => screen.getByRole("adjustable");
  while (getSlider().props["aria-valuenow"] !== level) {
    const isBelow = getSlider().props["aria-valuenow"] < level;
    await runAccessibilityAction(
      getSlider(),
      isBelow ? "increment" : "decrement",
    );
  }
}

export async function captureNote(body) {
  await typeText("New note", body);
  await pressButton("Save");
}

export async function searchLibrary(query) {
  await openTab("Library");
  await typeText("Search everything", query);
}

/** Opens the note whose card, on the current screen, contains `text`. */
export async function openNote(text) {
  await pressButton(new RegExp(text));
  await screen.findByLabelText("Note text");
  await waitForFrame();
}

function getRowOffset(element) {
  if (!element) return 0;
  return (
    StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent)
  );
}

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
export function sortByPosition(elements) {
  return [...elements].sort(
    (left, right) => getRowOffset(left) - getRowOffset(right),
  );
}

export function getCheckboxLabels() {
  return sortByPosition(screen.queryAllByRole("checkbox")).map(
    (checkbox) => checkbox.props.accessibilityLabel,
  );
}
