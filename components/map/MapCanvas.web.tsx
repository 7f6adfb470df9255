import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import type { MapCanvasProps } from './map-props';

/** Loads MapLibre after the screen has drawn. As a query, a failed download is retried on reconnect. */
export function MapCanvas(props: MapCanvasProps) {
  const { data: MapLibreCanvas, isPending } = useQuery({
    queryKey: ['web-map'],
    queryFn: async () => (await import('./web/MapLibreCanvas')).MapLibreCanvas,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return MapLibreCanvas ? (
    <MapLibreCanvas {...props} />
  ) : (
    <View style={StyleSheet.absoluteFill} aria-busy={isPending} />
  );
}
