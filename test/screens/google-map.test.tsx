import { fireEvent, render, screen } from "@testing-library/react-native";
import { GoogleMap } from "../../app/src/components/map/bases/google-map";

const mockNativeMap = { animateCamera: jest.fn() };

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const named = (testID) =>
    function Double({ ref, ...props }) {
      useImperativeHandle(ref, () => mockNativeMap);
      return <View {...props} testID={testID} />;
    };
  return { __esModule: true, default: named("map"), Marker: named("marker"), Polygon: named("polygon") };
});

const HEATH = { lat: 52.95, lng: 10.2 };
const AT_HEATH = { coordinate: { latitude: 52.95, longitude: 10.2 } };
const ring = [HEATH, { lat: 53, lng: 10.2 }, { lat: 53, lng: 10.3 }];
const makeProps = () => ({
  camera: { ...HEATH, zoom: 14 },
  areas: [{ id: "area", polygon: ring, holes: [ring], stroke: "#000000", tint: "#000000" }],
  size: { width: 512, height: 700 },
  faults: [],
  markers: [{ ...HEATH, id: "corner", label: "Grenzpunkt 1", look: "handle" }],
  onCamera: jest.fn(),
  onPress: jest.fn(),
  onMarkerPress: jest.fn(),
  onPinDrop: jest.fn(),
});

test("the phone's Google map draws holes, and tells a tap on a pin from one on the map", () => {
  const props = makeProps();
  render(<GoogleMap {...props} />);
  expect(screen.getByTestId("polygon").props.holes[0][0]).toEqual(AT_HEATH.coordinate);
  fireEvent(screen.getByTestId("marker"), "press");
  fireEvent(screen.getByTestId("map"), "press", { nativeEvent: { ...AT_HEATH, action: "marker-press" } });
  fireEvent(screen.getByTestId("map"), "press", { nativeEvent: AT_HEATH });
  fireEvent(screen.getByTestId("marker"), "dragEnd", { nativeEvent: AT_HEATH });
  expect(props.onMarkerPress.mock.calls).toEqual([["corner"]]);
  expect(props.onPress.mock.calls).toEqual([[HEATH]]);
  expect(props.onPinDrop.mock.calls).toEqual([["corner", HEATH]]);
});

test("the phone's Google map follows a new camera, but not the one that it reported itself", () => {
  const props = makeProps();
  render(<GoogleMap {...props} />);
  fireEvent(screen.getByTestId("map"), "mapReady");
  fireEvent(screen.getByTestId("map"), "regionChangeComplete", {
    ...AT_HEATH.coordinate,
    longitudeDelta: 360 / 2 ** 11,
  });
  expect(props.onCamera.mock.calls).toEqual([[{ ...HEATH, zoom: 12 }]]);
  screen.rerender(<GoogleMap {...props} camera={props.onCamera.mock.lastCall[0]} />);
  screen.rerender(<GoogleMap {...props} camera={{ ...HEATH, zoom: 16 }} />);
  expect(mockNativeMap.animateCamera.mock.calls).toEqual([
    [{ center: AT_HEATH.coordinate, zoom: 16 }, expect.anything()],
  ]);
});
