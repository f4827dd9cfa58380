import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { getCenter, toScreenPoint } from "../src/domain/canvas/viewport";
import { advanceTime } from "./renderApp";

/** Gives the board its size, which Jest does not measure. */
export async function measureBoard() {
  fireEvent(await screen.findByTestId("board"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 720 } },
  });
  await advanceTime(300);
}

function getTranslation(element) {
  const style =
    element.props.jestAnimatedStyle?.value ??
    StyleSheet.flatten(element.props.style);
  const [{ translateX: x }, { translateY: y }, zoom] = style.transform;
  return { x, y, scale: zoom?.scale, width: style.width, height: style.height };
}

/** The screen position of the node that shows `text`. */
export function getNodePoint(text) {
  const node = screen
    .getAllByTestId("board-node")
    .find((element) => within(element).queryByText(text));
  const center = getCenter(getTranslation(node));
  return toScreenPoint(
    center,
    getTranslation(screen.getByTestId("board-world")),
  );
}

/** Moves one finger through `points` with the gesture "link", "drag" or "tap". */
export async function performGesture(name, points) {
  const toEvent = (point) => ({
    ...point,
    translationX: point.x - points[0].x,
    translationY: point.y - points[0].y,
  });
  const events = [
    { state: State.BEGAN, ...toEvent(points[0]) },
    ...points.map((point) => ({ state: State.ACTIVE, ...toEvent(point) })),
    { state: State.END, ...toEvent(points.at(-1)) },
  ];
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`board-${name}`), events),
  );
  await advanceTime(300);
}
