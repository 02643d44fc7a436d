import { render, screen } from "@testing-library/react-native";
import { ListCell } from "../list-cell";

function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId("cell").props.onLayout;
}

test("a late layout event reaches the current handler", () => {
  const currentHandler = jest.fn();
  const dispatchLayoutEvent = renderCell(jest.fn());
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);
  dispatchLayoutEvent({});
  expect(currentHandler).toHaveBeenCalledTimes(1);
});

test("a layout event after unmounting is dropped", () => {
  const handler = jest.fn();
  const dispatchLayoutEvent = renderCell(handler);
  screen.unmount();
  dispatchLayoutEvent({});
  expect(handler).not.toHaveBeenCalled();
});
