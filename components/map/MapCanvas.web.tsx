import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import type { MapCanvasProps } from './map-props';

/** Loads MapLibre after the screen has drawn. As a query, a failed download is retried on reconnect. */
export function MapCanvas(props: MapCanvasProps) {
  const { data: WebMap, isPending } = useQuery({
    queryKey: ['web-map'],
    queryFn: async () => (await import('./web/WebMap')).WebMap,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return WebMap ? <WebMap {...props} /> : <View style={StyleSheet.absoluteFill} aria-busy={isPending} />;
}
