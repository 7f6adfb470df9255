import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { LicensePlate } from '@/components/vehicles/LicensePlate';
import { colors } from '@/constants/theme';
import type { Trip } from '@/domain/contracts/order';

export function CarPlateRow({ car, plate }: Pick<Trip, 'car' | 'plate'>) {
  if (!plate) return null;
  return (
    <Row>
      <Column fill>
        <Text variant="caption" color={colors.inkSecondary}>
          {car}
        </Text>
      </Column>
      <LicensePlate plate={plate} size="small" />
    </Row>
  );
}
