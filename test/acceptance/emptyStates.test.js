import { screen } from "@testing-library/react-native";
import { renderApp } from "../renderApp";
import { openTab } from "../userActions";

test.each(["Capture", "Planner", "Library", "Canvas"])(
  "the empty %s tab has its own drawing",
  async (tabName) => {
    await renderApp();

    await openTab(tabName);

    expect(
      screen.getByTestId(`illustration-${tabName.toLowerCase()}`, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  },
);
