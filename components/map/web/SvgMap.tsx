import type { Feature, Position } from 'geojson';
import { useMemo, useState, type MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors } from '@/constants/map-colors';
import { fontFamilies } from '@/constants/typography';
import type { Language } from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';
import type { MapCanvasProps } from '@/components/map/map-props';
import { getCarShape, PIN_SHAPES, type MarkerShape } from '@/components/map/marker-shapes';
import { createSketchFeatures } from '@/components/map/sketch/sketch-features';
import { createProjection } from './svg-projection';

/** In paint order. */
const SHAPE_STYLES = {
  region: { fill: mapColors.land, stroke: mapColors.border },
  urban: { fill: mapColors.city },
  center: { fill: mapColors.center },
  park: { fill: mapColors.park },
  lake: { fill: mapColors.water },
  stream: { stroke: mapColors.water, strokeWidth: 2 },
  river: { stroke: mapColors.water, strokeWidth: 6 },
  street: { stroke: mapColors.street, strokeWidth: 1 },
  avenue: { stroke: mapColors.avenue, strokeWidth: 1.2 },
  highway: { stroke: mapColors.avenue, strokeWidth: 1.6 },
  ring: { stroke: mapColors.ring, strokeWidth: 2.4 },
};
const TEXT_STYLE = { fontFamily: fontFamilies.regular, fontSize: 11, textAnchor: 'middle' } as const;

/** Labels have no collision detection here, so each zoom shows only kinds that lie far enough apart. */
function getLabelKinds(zoom: number): string[] {
  if (zoom >= 12.5) return ['metro', 'station'];
  if (zoom >= 10.5) return ['district', 'town', 'airport'];
  return zoom >= 8 ? ['town', 'airport'] : ['city'];
}

function getOutline({ geometry }: Feature): Position[] {
  if (geometry.type === 'Polygon') return geometry.coordinates.flat();
  return geometry.type === 'LineString' ? geometry.coordinates : [];
}

/** The map for a browser with no WebGL. It cannot be dragged; in a picker, a click moves its center. */
export function SvgMap({ language, ...props }: MapCanvasProps & { language: Language }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [clickedCenter, setClickedCenter] = useState<Coordinates | null>(null);
  const { features } = useMemo(() => createSketchFeatures(language), [language]);
  const { zoom, project, unproject } = createProjection(
    size,
    props,
    props.isFollowing ? null : clickedCenter,
  );

  const createPath = (points: readonly Coordinates[]) => `M${points.map(project).join('L')}`;
  const toCoordinates = ([lng = 0, lat = 0]: Position) => ({ lat, lng });
  const getTranslation = (point: Coordinates) => `translate(${project(point).join()})`;
  const selectFeatures = (kinds: string[]) =>
    features.filter((feature) => kinds.includes(feature.properties?.kind));
  const renderShape = (shape: MarkerShape) =>
    shape.map(({ path, fill }) => <path key={path} d={path} fill={fill} />);

  function moveCenter(event: MouseEvent<SVGSVGElement>) {
    if (!props.onCenterChange) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const center = unproject(event.clientX - left, event.clientY - top);
    setClickedCenter(center);
    props.onUserMove();
    props.onCenterChange(center);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <svg
        role="img"
        aria-label={props.accessibilityLabel}
        width="100%"
        height="100%"
        fill="none"
        strokeLinejoin="round"
        onClick={moveCenter}
      >
        {Object.entries(SHAPE_STYLES).map(([kind, style]) => {
          const paths = selectFeatures([kind]).map((feature) =>
            createPath(getOutline(feature).map(toCoordinates)),
          );
          return <path key={kind} d={paths.join('')} {...style} />;
        })}
        {selectFeatures(getLabelKinds(zoom)).map(
          ({ geometry, properties }, index) =>
            geometry.type === 'Point' && (
              <text
                key={index}
                transform={getTranslation(toCoordinates(geometry.coordinates))}
                fill={mapColors.streetLabel}
                {...TEXT_STYLE}
              >
                {properties?.name}
              </text>
            ),
        )}
        {props.route && (
          <path
            d={createPath(props.route.path)}
            stroke={mapColors.route}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={props.route.isSchematic ? '5 8' : undefined}
          />
        )}
        {props.pins.map((pin) => (
          <g key={pin.kind} transform={getTranslation(pin)}>
            {renderShape(PIN_SHAPES[pin.kind])}
          </g>
        ))}
        {props.cars.map((car) => (
          <g key={car.id} transform={getTranslation(car)} onClick={() => props.onSelectCar?.(car.id)}>
            {car.id === props.selectedCarId && <circle r={23} stroke={mapColors.selection} strokeWidth={2} />}
            <g transform={`rotate(${car.heading ?? 0})`}>{renderShape(getCarShape(car.tone))}</g>
            <text y={-28} fill={mapColors.tagText} {...TEXT_STYLE}>
              {car.label}
            </text>
          </g>
        ))}
      </svg>
    </View>
  );
}
