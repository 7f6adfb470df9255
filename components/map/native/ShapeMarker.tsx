import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker, type MapMarkerProps } from 'react-native-maps';
import type { Coordinates } from '@/domain/geometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ShapeMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  point: Coordinates;
  children: ReactNode;
}

export function toLatLng({ lat, lng }: Coordinates) {
  return { latitude: lat, longitude: lng };
}

/** Android draws a marker from a bitmap that is taken once, so content that changes needs a new `key`. */
export function ShapeMarker({ point, children, ...props }: ShapeMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  return (
    <Marker
      {...props}
      ref={markerRef}
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}
