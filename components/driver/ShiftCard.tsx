import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { Column, Row } from '@/components/core/Stack';
import { Switch } from '@/components/core/Switch';
import { useDriver, useSetShift } from '@/hooks/driver';
import { useErrorText } from '@/hooks/use-error-text';

export function ShiftCard() {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const { data: driver } = useDriver();
  const setShift = useSetShift();
  if (!driver) return null;

  const shiftState = driver.isOnShift ? 'on' : 'off';
  const tone = driver.isOnShift ? 'success' : undefined;
  return (
    <Card tone={tone}>
      <Row>
        <IconTile icon="power" tone={tone} />
        <Column fill>
          <Switch
            label={t(`driver.shift.${shiftState}.label`)}
            description={t(`driver.shift.${shiftState}.hint`)}
            checked={driver.isOnShift}
            disabled={setShift.isPending}
            error={setShift.isError ? getErrorText(setShift.error) : null}
            onChange={(isOnShift) => setShift.mutate(isOnShift)}
          />
        </Column>
      </Row>
    </Card>
  );
}
