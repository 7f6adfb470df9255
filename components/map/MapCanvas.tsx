import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { mapColors } from '@/constants/map-colors';
import { getBoundsCenter } from './map-geometry';
import type { MapBounds, MapCanvasProps } from './map-props';
import { isFleetView } from './map-cars';
import { PIN_SHAPES } from './marker-shapes';
import { CarMarker } from './native/CarMarker';
import { DARK_MAP_STYLE } from './native/dark-map-style';
import { MarkerIcon } from './native/MarkerIcon';
import { ShapeMarker, toLatLng } from './native/ShapeMarker';

/** About 500 m. Without a minimum, fitting one point zooms in to the limit. */
const MIN_SPAN_DEGREES = 0.005;
const SCHEMATIC_DASH_PATTERN = [6, 10];

function toRegion(bounds: MapBounds): Region {
  return {
    ...toLatLng(getBoundsCenter(bounds)),
    latitudeDelta: Math.max(bounds.north - bounds.south, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max(bounds.east - bounds.west, MIN_SPAN_DEGREES),
  };
}

function getCorners({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
  return [-0.5, 0.5].map((side) => ({
    latitude: latitude + side * latitudeDelta,
    longitude: longitude + side * longitudeDelta,
  }));
}

export function MapCanvas(props: MapCanvasProps) {
  const {
    pins,
    route,
    cars,
    selectedCarId,
    bounds,
    isFollowing,
    padding,
    coveredBottom,
    isInteractive,
    onUserMove,
  } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const routeCoordinates = useMemo(() => route?.path.map(toLatLng), [route]);

  useEffect(() => {
    // Google Maps throws when the padding leaves no room.
    if (!isReady || !isFollowing || height <= padding.top + padding.bottom) return;
    const edgePadding = { ...padding, bottom: padding.bottom - coveredBottom };
    mapRef.current?.fitToCoordinates(getCorners(toRegion(bounds)), { edgePadding, animated: true });
  }, [isReady, isFollowing, height, bounds, padding, coveredBottom]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      initialRegion={toRegion(bounds)}
      userInterfaceStyle="dark"
      customMapStyle={DARK_MAP_STYLE}
      // Keeps the provider's logo and legal link clear of the panel. Android throws if this changes
      // between the view's layout and the map's initialization.
      mapPadding={isReady ? { top: 0, right: 0, bottom: coveredBottom, left: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onMapReady={() => setIsReady(true)}
      // Only Google Maps reports `isGesture`, so a drag is detected separately.
      onPanDrag={isInteractive ? onUserMove : undefined}
      onRegionChangeComplete={({ latitude, longitude }, { isGesture }) => {
        if (isGesture) onUserMove();
        props.onCenterChange?.({ lat: latitude, lng: longitude });
      }}
    >
      {route && routeCoordinates && (
        <Polyline
          coordinates={routeCoordinates}
          strokeColor={mapColors.route}
          strokeWidth={4}
          lineDashPattern={route.isSchematic ? SCHEMATIC_DASH_PATTERN : undefined}
        />
      )}
      {pins.map((pin) => (
        <ShapeMarker
          key={pin.kind}
          point={pin}
          zIndex={pin.kind === 'user' ? 0 : 1}
          testID={`${pin.kind}-marker`}
        >
          <MarkerIcon shape={PIN_SHAPES[pin.kind]} />
        </ShapeMarker>
      ))}
      {cars.map((car) => {
        const isSelected = car.id === selectedCarId;
        const isDetailed = isSelected || !isFleetView(cars.length);
        return (
          <CarMarker
            key={`${car.id}-${isDetailed}`}
            {...car}
            isSelected={isSelected}
            isDetailed={isDetailed}
            onSelect={props.onSelectCar}
          />
        );
      })}
    </MapView>
  );
}
