import { expect, jest, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";

import { ListCell } from "@/components/core/ListCell";

test("a layout event that was captured before a render reaches the current handler", () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" onLayout={previousHandler} />);
  const capturedOnLayout = screen.getByTestId("cell").props.onLayout;
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  capturedOnLayout({});

  expect(currentHandler).toHaveBeenCalledTimes(1);
  expect(previousHandler).not.toHaveBeenCalled();
});
