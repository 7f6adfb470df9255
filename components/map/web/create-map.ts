import { Map as MapLibreMap, type PointLike, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { getBoundsCenter } from '@/components/map/map-geometry';
import type { MapCanvasProps } from '@/components/map/map-props';
import { getSketchDetailZoom } from '@/components/map/sketch/sketch-style';
import { createCarAnimator } from './car-animator';
import { provideMapImages } from './map-images';
import { addRideLayers, CAR_LAYER_ID, drawPins, drawRoute } from './ride-layers';

const STREET_ZOOM = 15.5;
const CAMERA_DURATION_MS = 700;

interface MapOptions {
  container: HTMLElement;
  /** An operator's style URL, or the bundled sketch. */
  style: string | StyleSpecification;
  initialProps: MapCanvasProps;
  onLoad: (attribution: string) => void;
  onStyleError: () => void;
}

function getAttribution(map: MapLibreMap): string {
  const credits = Object.keys(map.getStyle().sources).flatMap((id) => map.getSource(id)?.attribution ?? []);
  return new DOMParser().parseFromString([...new Set(credits)].join(' '), 'text/html').body.textContent;
}

/** Creates a MapLibre map that draws `MapCanvasProps`. Throws when WebGL is unavailable. */
export function createMap({ container, style, initialProps, onLoad, onStyleError }: MapOptions) {
  let props = initialProps;
  let isStyleLoaded = false;

  const map = new MapLibreMap({
    container,
    style,
    center: getBoundsCenter(props.bounds),
    zoom: 10,
    minZoom: 3,
    maxZoom: 18,
    interactive: props.isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    // A fade would make moving cars flicker.
    fadeDuration: 0,
    locale: { 'Map.Title': props.accessibilityLabel },
  });
  const carAnimator = createCarAnimator(map);
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  provideMapImages(map);

  function fitCamera(duration: number): void {
    const { bounds, padding, isFollowing } = props;
    const hasRoom =
      container.clientHeight > padding.top + padding.bottom &&
      container.clientWidth > padding.left + padding.right;
    if (!isFollowing || !hasRoom) return;
    const maxZoom = typeof style === 'string' ? STREET_ZOOM : getSketchDetailZoom(getBoundsCenter(bounds));
    map.fitBounds([bounds.west, bounds.south, bounds.east, bounds.north], {
      padding,
      maxZoom,
      duration,
      linear: true,
    });
  }

  function drawChanges(previous: MapCanvasProps | null): void {
    const { pins, route, cars, selectedCarId } = props;
    if (pins !== previous?.pins) drawPins(map, pins);
    if (route !== previous?.route) drawRoute(map, route);
    if (cars !== previous?.cars || selectedCarId !== previous.selectedCarId)
      carAnimator.setCars(cars, selectedCarId);
  }

  function findCarId(point: PointLike): string | undefined {
    if (!isStyleLoaded || !props.onSelectCar) return undefined;
    return map.queryRenderedFeatures(point, { layers: [CAR_LAYER_ID] })[0]?.properties.id;
  }

  map.on('style.load', () => {
    isStyleLoaded = true;
    // MapLibre restores the layers itself after a lost WebGL context.
    if (!map.getLayer(CAR_LAYER_ID)) addRideLayers(map);
    drawChanges(null);
  });
  map.on('webglcontextlost', () => {
    isStyleLoaded = false;
    carAnimator.stop();
  });
  map.on('load', () => onLoad(getAttribution(map)));
  map.on('error', ({ error }) => (isStyleLoaded ? console.warn(error) : onStyleError()));
  map.on('resize', () => fitCamera(0));
  map.on('movestart', ({ originalEvent }) => originalEvent && props.onUserMove());
  map.on('wheel', () => props.isInteractive && props.onUserMove());
  map.on('moveend', () => props.onCenterChange?.({ lat: map.getCenter().lat, lng: map.getCenter().lng }));
  map.on('mousemove', ({ point }) => (map.getCanvas().style.cursor = findCarId(point) ? 'pointer' : ''));
  map.on('click', ({ point, lngLat, originalEvent }) => {
    const carId = findCarId(point);
    if (carId) props.onSelectCar?.(carId);
    else if (props.onCenterChange) map.panTo(lngLat, {}, { originalEvent });
  });
  fitCamera(0);

  return {
    setProps(nextProps: MapCanvasProps): void {
      const previous = props;
      props = nextProps;
      if (isStyleLoaded) drawChanges(previous);
      const hasCameraChanged = props.bounds !== previous.bounds || props.padding !== previous.padding;
      if (hasCameraChanged || !previous.isFollowing) fitCamera(CAMERA_DURATION_MS);
    },

    remove(): void {
      carAnimator.stop();
      map.remove();
    },
  };
}
