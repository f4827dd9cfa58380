import { FlashList } from "@shopify/flash-list";
import { AverageWindow } from "@shopify/flash-list/dist/utils/AverageWindow";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

const createList = (data) => (
  <FlashList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

beforeEach(() => jest.useFakeTimers());

test("rows of zero height give no negative height estimate", () => {
  const estimates = [61.3, 72.7, 100.1, 200].map((initialHeight) => {
    const averageWindow = new AverageWindow(5, initialHeight);
    for (let index = 0; index < 10; index += 1) averageWindow.addValue(0);
    return averageWindow.currentValue;
  });

  expect(Math.min(...estimates)).toBeGreaterThanOrEqual(0);
});

test("a layout event of a removed row is ignored", async () => {
  render(createList(["first", "second", "third"]));
  await act(() => jest.runOnlyPendingTimersAsync());
  const handleLayout = findLayoutHandler(screen.getByText("third"));
  screen.rerender(createList(["first"]));

  expect(() =>
    handleLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }),
  ).not.toThrow();
});
