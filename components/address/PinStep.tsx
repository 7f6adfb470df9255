import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import { Header } from '@/components/core/Header';
import { Screen } from '@/components/core/Screen';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { RideMap } from '@/components/map/RideMap';
import { colors } from '@/constants/theme';
import type { Place } from '@/domain/contracts/place';
import type { PlaceSuggestion } from '@/domain/contracts/places';
import { MOSCOW_CENTER, type Coordinates } from '@/domain/geometry';
import { MAX_PLACE_LABEL_LENGTH } from '@/domain/limits';
import { useNearestPlace } from '@/hooks/places';
import { useErrorText } from '@/hooks/use-error-text';
import { CenterPin } from './CenterPin';
import { EntranceField } from './EntranceField';
import { composeAddress, getTypedHouseAddress } from './place-refinement';

/** About a meter. */
const COORDINATE_DECIMALS = 5;

interface PinStepProps {
  /** The town or street that needs an exact point. Null when the map was opened directly. */
  area: PlaceSuggestion | null;
  near?: Coordinates | null;
  isDestination: boolean;
  onSelect: (place: Place) => void;
  onBack: () => void;
}

function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(COORDINATE_DECIMALS)), lng: Number(lng.toFixed(COORDINATE_DECIMALS)) };
}

export function PinStep({ area, near, isDestination, onSelect, onBack }: PinStepProps) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const [startPoint] = useState(roundCoordinates(area ?? near ?? MOSCOW_CENTER));
  const [point, setPoint] = useState(startPoint);
  const [typedAddress, setTypedAddress] = useState(getTypedHouseAddress(area));
  const [entrance, setEntrance] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nearest = useNearestPlace(point);

  const knownAddress = nearest.data && nearest.data.kind !== 'pin' ? nearest.data.label : null;
  const address = typedAddress ?? knownAddress ?? (area?.kind === 'street' ? area.label : '');
  const label = address.trim();
  const isAddressMissing = area !== null && label === '';

  function confirmPoint() {
    setIsSubmitted(true);
    if (!nearest.data || isAddressMissing) return;
    const place = { ...nearest.data, entrance: entrance.trim() || null };
    if (label === '' || label === knownAddress) onSelect(place);
    else onSelect({ ...place, kind: 'pin', label, address: composeAddress(area ?? nearest.data, label) });
  }

  const footer = (
    <>
      <Row align="flex-start" gap="sm">
        <Field
          label={t('map.pin.address')}
          placeholder={nearest.isPending ? t('map.pin.locating') : t('map.pin.addressPlaceholder')}
          error={isSubmitted && isAddressMissing ? t('map.pin.addressRequired') : undefined}
          value={address}
          maxLength={MAX_PLACE_LABEL_LENGTH}
          returnKeyType="done"
          onChangeText={setTypedAddress}
          onSubmitEditing={confirmPoint}
          style={styles.address}
        />
        {!isDestination && (
          <View style={styles.entrance}>
            <EntranceField value={entrance} onChangeText={setEntrance} onSubmitEditing={confirmPoint} />
          </View>
        )}
      </Row>
      {nearest.data?.inServiceArea === false && (
        <Text variant="caption" color={colors.amber}>
          {t('map.preorderOnly')}
        </Text>
      )}
      {nearest.isError ? (
        <Banner
          tone="danger"
          message={getErrorText(nearest.error)}
          action={{ label: t('kit.tryAgain'), onPress: () => void nearest.refetch() }}
        />
      ) : (
        <Button label={t('map.pin.confirm')} loading={nearest.isPending} onPress={confirmPoint} />
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <Header
          title={area?.label ?? t('map.pin.title')}
          subtitle={t(area ? 'map.pin.refineHint' : 'map.pin.hint')}
          onBack={onBack}
        />
      }
      footer={footer}
      testID="map-picker"
    >
      <RideMap
        focus={[startPoint]}
        onCenterChange={(center) => setPoint(roundCoordinates(center))}
        accessibilityLabel={t('map.pin.title')}
      />
      <CenterPin color={isDestination ? colors.gold : colors.mint} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1 },
  entrance: { width: 84 },
});
