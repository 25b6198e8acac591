import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Appearance } from "react-native";

import { THEME_COLORS } from "@/constants/theme";
import { getDistanceKm } from "@domain/common/geo";
import { createMapView } from "@platform/map/createMapView";
import { toRegion } from "@platform/map/regions";

import { animateToRegion } from "../../support/nativeMapMock";

jest.mock("react-native/Libraries/Utilities/Appearance");

const [changeAppearance] = Appearance.addChangeListener.mock.lastCall;
const MapView = createMapView("google");
const portland = { lat: 45.48, lng: -122.64 };
const austin = { lat: 30.24, lng: -97.77 };
const austinCoordinate = { latitude: 30.24, longitude: -97.77 };
const austinArea = { center: austin, radiusKm: 1 };
const drillPin = {
  id: "drill",
  kind: "tool",
  category: "power",
  point: portland,
  accessibilityLabel: "Drill",
};

function TestMap(props) {
  return (
    <MapView
      accessibilityLabel="Map"
      camera={{ center: portland, radiusKm: 5 }}
      pins={[drillPin]}
      {...props}
    />
  );
}

const getNativeMap = () => screen.getByTestId("native-map");
const getMarker = () => screen.getByTestId("native-marker");

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  changeAppearance({ colorScheme: "light" });
});

test("fits the camera's radius in both directions", () => {
  render(<TestMap />);
  const { latitudeDelta, longitudeDelta } = getNativeMap().props.initialRegion;

  expect(
    getDistanceKm(portland, { ...portland, lat: portland.lat + latitudeDelta / 2 }),
  ).toBeCloseTo(5);
  expect(
    getDistanceKm(portland, { ...portland, lng: portland.lng + longitudeDelta / 2 }),
  ).toBeCloseTo(5);
});

test("applies a camera change that came before the map was ready", () => {
  render(<TestMap />);
  screen.rerender(<TestMap camera={austinArea} />);
  fireEvent(getNativeMap(), "mapReady");

  expect(animateToRegion.mock.calls).toEqual([[toRegion(austinArea), expect.any(Number)]]);
});

test("does not move the camera when it rerenders with equal values", () => {
  render(<TestMap />);
  fireEvent(getNativeMap(), "mapReady");
  animateToRegion.mockClear();
  screen.rerender(<TestMap />);

  expect(animateToRegion).not.toHaveBeenCalled();
});

test("moves the camera through its ref", () => {
  const ref = createRef();
  render(<TestMap ref={ref} />);
  ref.current.moveCamera(austinArea);

  expect(animateToRegion).toHaveBeenCalledWith(toRegion(austinArea), expect.any(Number));
});

test("reports the viewport after a pan", () => {
  const onViewportChange = jest.fn();
  render(<TestMap onViewportChange={onViewportChange} />);
  fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout: { width: 256 } } });
  fireEvent(getNativeMap(), "regionChangeComplete", {
    latitude: 0,
    longitude: 0,
    latitudeDelta: 2,
    longitudeDelta: 45,
  });

  expect(onViewportChange).toHaveBeenLastCalledWith({
    center: { lat: 0, lng: 0 },
    radiusKm: expect.closeTo(111.19),
    bounds: [-22.5, -1, 22.5, 1],
    zoom: 3,
  });
});

test("reports a pressed pin", () => {
  const onPinPress = jest.fn();
  render(<TestMap onPinPress={onPinPress} />);
  fireEvent.press(screen.getByLabelText("Drill"));

  expect(onPinPress).toHaveBeenCalledWith(drillPin);
});

test("reports where a pin is dropped", () => {
  const onPinDragEnd = jest.fn();
  render(<TestMap pins={[{ ...drillPin, isDraggable: true }]} onPinDragEnd={onPinDragEnd} />);
  fireEvent(getMarker(), "dragEnd", { nativeEvent: { coordinate: austinCoordinate } });

  expect(getMarker()).toHaveProp("draggable", true);
  expect(onPinDragEnd).toHaveBeenCalledWith(austin);
});

test.each(["press", "poiClick"])("reports the point of a %s event", (eventName) => {
  const onPress = jest.fn();
  render(<TestMap onPress={onPress} />);
  fireEvent(getNativeMap(), eventName, { nativeEvent: { coordinate: austinCoordinate } });

  expect(onPress).toHaveBeenCalledWith(austin);
});

test("draws the circle in meters", () => {
  render(<TestMap circle={austinArea} />);

  expect(screen.getByTestId("native-circle")).toHaveProp("radius", 1000);
});

test("tracks a marker's view only briefly after its appearance changes", () => {
  render(<TestMap />);
  act(() => jest.runAllTimers());
  expect(getMarker()).toHaveProp("tracksViewChanges", false);

  screen.rerender(<TestMap pins={[{ ...drillPin, isSelected: true }]} />);
  expect(getMarker()).toHaveProp("tracksViewChanges", true);
});

test("keeps the order of markers when the order of pins changes", () => {
  const sawPin = { ...drillPin, id: "saw", accessibilityLabel: "Saw" };
  render(<TestMap pins={[drillPin, sawPin]} />);
  screen.rerender(<TestMap pins={[sawPin, drillPin]} />);

  const titles = screen.getAllByTestId("native-marker").map(({ props }) => props.title);
  expect(titles).toEqual(["Drill", "Saw"]);
});

test("caps the count that a cluster shows", () => {
  render(<TestMap pins={[{ ...drillPin, kind: "cluster", count: 250 }]} />);

  expect(screen.getByText("99+")).toHaveStyle({ fontFamily: "Poppins_600SemiBold", fontSize: 14 });
});

test("follows a change to dark mode", () => {
  render(<TestMap />);

  act(() => changeAppearance({ colorScheme: "dark" }));

  expect(getNativeMap().props.customMapStyle[0].stylers).toEqual([
    { color: THEME_COLORS.dark.subtle },
  ]);
});

test("a static map is in lite mode and takes no gestures", () => {
  render(<TestMap isStatic />);

  expect(screen.getByLabelText("Map")).toHaveProp("pointerEvents", "none");
  expect(getNativeMap().props).toMatchObject({
    liteMode: true,
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

test("a recycled static map shows its new row's pin without remounting", () => {
  render(<TestMap isStatic />);
  const nativeMap = getNativeMap();
  screen.rerender(
    <TestMap isStatic camera={austinArea} pins={[{ ...drillPin, id: "saw", point: austin }]} />,
  );

  expect(nativeMap.props.region).toMatchObject(austinCoordinate);
  expect(getMarker()).toHaveProp("coordinate", austinCoordinate);
});
