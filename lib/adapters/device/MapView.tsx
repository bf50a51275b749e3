import { useEffect, useRef } from "react";
import NativeMapView, { Circle, Marker, type LatLng, type Region } from "react-native-maps";

import { colors } from "@/lib/theme";

import type { Coordinates, MapViewProps } from "../types";

const METERS_PER_LATITUDE_DEGREE = 111_195;
const VISIBLE_RADIUS_COUNT = 3;
const EUROPE: Region = { latitude: 52, longitude: 15, latitudeDelta: 30, longitudeDelta: 30 };
const ZONE_FILL_COLOR = `${colors.accent}24`;

function getZoneRegion({ lat, lng }: Coordinates, radiusM: number): Region {
  const span = (radiusM * VISIBLE_RADIUS_COUNT) / METERS_PER_LATITUDE_DEGREE;
  return { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
}

export function MapView({ pin, radiusM, onPinChange, accessibilityLabel, style }: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const { lat, lng } = pin ?? {};
  const center = pin && { latitude: pin.lat, longitude: pin.lng };

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    mapRef.current?.animateToRegion(getZoneRegion({ lat, lng }, radiusM));
  }, [lat, lng, radiusM]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={style}
      accessibilityLabel={accessibilityLabel}
      initialRegion={pin ? getZoneRegion(pin, radiusM) : EUROPE}
      userInterfaceStyle="light"
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      // Google Maps reports a tap on a shop's label separately.
      onPoiClick={movePin}
    >
      {center && (
        <>
          <Circle
            center={center}
            radius={radiusM}
            strokeWidth={2}
            strokeColor={colors.accent}
            fillColor={ZONE_FILL_COLOR}
          />
          <Marker
            coordinate={center}
            pinColor={colors.brand}
            draggable={onPinChange !== undefined}
            onDragEnd={movePin}
          />
        </>
      )}
    </NativeMapView>
  );
}
