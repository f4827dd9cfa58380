import BottomSheet from "@gorhom/bottom-sheet";
import { act, render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { makeMutable } from "react-native-reanimated";

const FRAME_MS = 16;

test("a full-height sheet moves to position 0 without an animation", async () => {
  jest.useFakeTimers();
  const position = makeMutable(-1);

  render(
    <GestureHandlerRootView>
      <BottomSheet
        snapPoints={["100%"]}
        enableDynamicSizing={false}
        animateOnMount={false}
        animatedPosition={position}
      />
    </GestureHandlerRootView>,
  );
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));

  expect(position.get()).toBe(0);
});
