import { FlashList } from "@shopify/flash-list";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

const createList = (data) => (
  <FlashList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

beforeEach(() => jest.useFakeTimers());

test("a layout event of a removed row is ignored", async () => {
  render(createList(["first", "second", "third"]));
  await act(() => jest.runOnlyPendingTimersAsync());
  const handleLayout = findLayoutHandler(screen.getByText("third"));
  screen.rerender(createList(["first"]));

  expect(() =>
    handleLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }),
  ).not.toThrow();
});
