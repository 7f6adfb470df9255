import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/core/Text';
import { mapColors } from '@/constants/map-colors';
import { space } from '@/constants/theme';
import { useConfig } from '@/hooks/config';
import { useSettings } from '@/store/settings';
import type { MapCanvasProps } from '@/components/map/map-props';
import { createSketchStyle, SKETCH_ATTRIBUTION } from '@/components/map/sketch/sketch-style';
import { createMap } from './create-map';
import { SvgMap } from './SvgMap';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

/** Draws the operator's style, falling back to the bundled sketch, and to an SVG sketch without WebGL. */
export function MapLibreCanvas(props: MapCanvasProps) {
  const language = useSettings((settings) => settings.language);
  const configuredStyleUrl = useConfig().data?.mapStyleUrl ?? null;
  const [hasStyleFailed, setHasStyleFailed] = useState(false);
  const [hasWebGlFailed, setHasWebGlFailed] = useState(false);
  const [loadedAttribution, setLoadedAttribution] = useState<string | null>(null);
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<ReturnType<typeof createMap> | null>(null);
  const styleUrl = hasStyleFailed ? null : configuredStyleUrl;
  const attribution = hasWebGlFailed ? SKETCH_ATTRIBUTION : loadedAttribution;

  const mountMap = useEffectEvent((container: HTMLElement) => {
    try {
      return createMap({
        container,
        style: styleUrl ?? createSketchStyle(language),
        initialProps: props,
        onLoad: setLoadedAttribution,
        onStyleError: () => setHasStyleFailed(true),
      });
    } catch {
      setHasWebGlFailed(true);
      return null;
    }
  });

  useEffect(() => {
    const map = containerRef.current && mountMap(containerRef.current);
    mapRef.current = map;
    return () => map?.remove();
  }, [styleUrl, language]);

  useEffect(() => mapRef.current?.setProps(props), [props]);

  return (
    <View style={StyleSheet.absoluteFill} aria-busy={attribution === null} testID="map-canvas">
      {hasWebGlFailed ? (
        <SvgMap {...props} language={language} />
      ) : (
        <div ref={containerRef} style={CONTAINER_STYLE} />
      )}
      <Text color={mapColors.districtLabel} style={[styles.attribution, { bottom: props.coveredBottom }]}>
        {attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    left: space.xxl,
    maxWidth: '70%',
    marginBottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: mapColors.land,
    fontSize: 9,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
