import { jest } from '@jest/globals';
import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** The imperative methods of every rendered map. */
export const mapHandle = {
  fitToCoordinates: jest.fn(),
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
};

export default function MapView({ ref, ...props }: ViewProps & { ref?: Ref<typeof mapHandle> }) {
  useImperativeHandle(ref, () => mapHandle);
  return <View testID="map-view" {...props} />;
}

export function Marker({ ref, ...props }: ViewProps & { ref?: Ref<object> }) {
  useImperativeHandle(ref, () => ({ redraw: jest.fn() }));
  return <View testID="map-marker" {...props} />;
}

export function Polyline(props: ViewProps) {
  return <View testID="map-polyline" {...props} />;
}
