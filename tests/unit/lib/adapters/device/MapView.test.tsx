import { fireEvent, render, screen } from "@testing-library/react-native";
import { Circle, Marker } from "react-native-maps";

import { MapView } from "@/lib/adapters/device/MapView";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "Map",
  Circle: "Circle",
  Marker: "Marker",
}));

const pin = { lat: 54.6872, lng: 25.2797 };
const event = { nativeEvent: { coordinate: { latitude: 55, longitude: 24 } } };

test("the circle has the radius and is centered on the pin", () => {
  render(<MapView pin={pin} radiusM={150} accessibilityLabel="Map" />);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    radius: 150,
    center: { latitude: pin.lat, longitude: pin.lng },
  });
});

test("a tap sets the first pin", () => {
  const onPinChange = jest.fn();
  render(<MapView pin={null} radiusM={100} onPinChange={onPinChange} accessibilityLabel="Map" />);

  fireEvent.press(screen.getByLabelText("Map"), event);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 55, lng: 24 });
});

test("a drag moves the pin", () => {
  const onPinChange = jest.fn();
  render(<MapView pin={pin} radiusM={100} onPinChange={onPinChange} accessibilityLabel="Map" />);

  fireEvent(screen.UNSAFE_getByType(Marker), "dragEnd", event);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 55, lng: 24 });
});
