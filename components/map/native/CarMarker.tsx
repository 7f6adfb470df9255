import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/core/Text';
import { mapColors } from '@/constants/map-colors';
import { radii, space } from '@/constants/theme';
import type { CanvasCar } from '@/components/map/map-props';
import { getCarShape } from '@/components/map/marker-shapes';
import { MarkerIcon } from './MarkerIcon';
import { ShapeMarker } from './ShapeMarker';
import { useCarPose } from './use-car-pose';

interface CarMarkerProps extends CanvasCar {
  isSelected: boolean;
  /** An unselected car of a whole fleet has no label and is not animated. */
  isDetailed: boolean;
  onSelect?: (carId: string) => void;
}

export const CarMarker = memo(function CarMarker({
  isSelected,
  isDetailed,
  onSelect,
  ...car
}: CarMarkerProps) {
  const pose = useCarPose(car, isDetailed);
  // Apple Maps ignores the marker's `rotation`, but draws live views that can rotate themselves.
  const viewRotation = Platform.OS === 'ios' && { transform: [{ rotate: `${pose.heading}deg` }] };

  return (
    <>
      <ShapeMarker
        key={`${car.tone}-${isSelected}`}
        point={pose}
        rotation={pose.heading}
        flat
        zIndex={isSelected ? 3 : 2}
        onPress={() => onSelect?.(car.id)}
        testID={`car-marker-${car.tone}`}
      >
        <View style={viewRotation}>
          {isSelected && <View style={styles.selection} />}
          <MarkerIcon shape={getCarShape(car.tone)} />
        </View>
      </ShapeMarker>
      {isDetailed && car.label ? (
        <ShapeMarker key={car.label} point={pose} zIndex={4} onPress={() => onSelect?.(car.id)}>
          <View style={styles.tag}>
            <Text variant="captionStrong" color={mapColors.tagText}>
              {car.label}
            </Text>
          </View>
        </ShapeMarker>
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.selection,
  },
  // The margin lifts the tag above the car while the marker stays anchored at its center.
  tag: {
    marginBottom: 72,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.pill,
    backgroundColor: mapColors.tag,
  },
});
