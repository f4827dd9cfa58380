import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { findRectAt } from "../../domain/canvas/rects";
import { anchorViewport, toBoardPoint } from "../../domain/canvas/viewport";

const LONG_PRESS_MS = 350;
const TOUCH_SLOP = 10;

/**
 * The board's gestures, which run on the UI thread and report to `handlers`.
 * `dragRect` is the dragged node's rectangle, and `pendingLink` is
 * `{ fromRect, toRect, point }` while a link is being drawn.
 */
export function useBoardGestures({ nodes, viewport, handlers }) {
  const {
    onTap,
    onDragStart,
    onDragEnd,
    onDragCancel,
    onLinkFeedback,
    onLinkEnd,
    onLongPress,
  } = handlers;
  const rects = useSharedValue([]);
  const dragRect = useSharedValue(null);
  const pendingLink = useSharedValue(null);
  // `{ screenPoint, boardPoint, rect }` at the start of the current touch.
  const touchStart = useSharedValue(null);
  const pinchStart = useSharedValue(null);

  useEffect(() => rects.set(nodes.map((node) => node.rect)), [nodes, rects]);

  function recordTouchStart({ x, y }) {
    "worklet";
    const boardPoint = toBoardPoint({ x, y }, viewport.get());
    touchStart.set({
      screenPoint: { x, y },
      boardPoint,
      rect: findRectAt(rects.get(), boardPoint),
    });
  }

  function panBoard(event) {
    "worklet";
    if (pinchStart.get() || event.numberOfPointers > 1) return;
    const { x, y, scale } = viewport.get();
    viewport.set({ x: x + event.changeX, y: y + event.changeY, scale });
  }

  const drag = Gesture.Pan()
    .withTestId("board-drag")
    .maxPointers(1)
    .minDistance(TOUCH_SLOP)
    .onBegin(recordTouchStart)
    .onStart(() => {
      const { rect } = touchStart.get();
      if (!rect) return;
      dragRect.set(rect);
      scheduleOnRN(onDragStart, rect.id);
    })
    .onChange((event) => {
      const { rect, boardPoint } = touchStart.get();
      if (!rect) return panBoard(event);
      const point = toBoardPoint(event, viewport.get());
      return dragRect.set({
        ...rect,
        x: rect.x + point.x - boardPoint.x,
        y: rect.y + point.y - boardPoint.y,
      });
    })
    .onEnd((_event, isCompleted) => {
      if (!touchStart.get().rect) return;
      if (isCompleted) scheduleOnRN(onDragEnd, dragRect.get());
      else scheduleOnRN(onDragCancel);
    });

  const link = Gesture.Pan()
    .withTestId("board-link")
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(recordTouchStart)
    .onStart(() => {
      const { rect, boardPoint } = touchStart.get();
      if (!rect) return;
      pendingLink.set({ fromRect: rect, toRect: null, point: boardPoint });
      scheduleOnRN(onLinkFeedback);
    })
    .onChange((event) => {
      const pending = pendingLink.get();
      if (!pending) return panBoard(event);
      const point = toBoardPoint(event, viewport.get());
      const rect = findRectAt(rects.get(), point);
      const toRect = rect?.id === pending.fromRect.id ? null : rect;
      if (toRect && toRect.id !== pending.toRect?.id)
        scheduleOnRN(onLinkFeedback);
      return pendingLink.set({ fromRect: pending.fromRect, toRect, point });
    })
    .onEnd(({ x, y }, isCompleted) => {
      const pending = pendingLink.get();
      pendingLink.set(null);
      if (!pending || !isCompleted) return;
      const { screenPoint } = touchStart.get();
      if (pending.toRect)
        scheduleOnRN(onLinkEnd, pending.fromRect.id, pending.toRect.id);
      else if (Math.hypot(x - screenPoint.x, y - screenPoint.y) < TOUCH_SLOP)
        scheduleOnRN(onLongPress, pending.fromRect.id);
    });

  const tap = Gesture.Tap()
    .withTestId("board-tap")
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }));

  // The fingers' own positions also give a two-finger pan, with no dead zone.
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches }) => {
      if (allTouches.length !== 2) return;
      const [first, second] = allTouches;
      const focalPoint = {
        x: (first.x + second.x) / 2,
        y: (first.y + second.y) / 2,
      };
      const span = Math.max(
        1,
        Math.hypot(first.x - second.x, first.y - second.y),
      );
      const current = viewport.get();
      const start = pinchStart.get() ?? {
        boardPoint: toBoardPoint(focalPoint, current),
        scalePerSpan: current.scale / span,
      };
      pinchStart.set(start);
      viewport.set(
        anchorViewport(start.boardPoint, focalPoint, start.scalePerSpan * span),
      );
    })
    .onTouchesUp(() => pinchStart.set(null))
    .onFinalize(() => pinchStart.set(null));

  return {
    gesture: Gesture.Simultaneous(pinch, Gesture.Race(link, drag, tap)),
    dragRect,
    pendingLink,
  };
}
