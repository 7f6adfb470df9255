import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/core/Avatar';
import { Divider } from '@/components/core/Divider';
import { IconButton } from '@/components/core/IconButton';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Trip } from '@/domain/contracts/order';
import { useCallPhone } from '@/hooks/use-call-phone';
import { formatPhone } from '@/lib/phone-text';

export function NannyStatus({ trip: { nanny, driver } }: { trip: Trip }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <>
      {driver && <Divider />}
      <Row testID="nanny-status">
        <Avatar name={nanny?.name ?? null} tone="gold" />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">
            {nanny ? t('tracking.nanny.name', { name: nanny.name }) : t('tracking.nanny.pendingTitle')}
          </Text>
          <Text variant="caption" color={colors.inkMuted}>
            {nanny ? formatPhone(nanny.phone) : t('tracking.nanny.pending')}
          </Text>
        </Column>
        {nanny && (
          <IconButton
            icon="call"
            label={t('tracking.nanny.call')}
            onPress={() => void callPhone(nanny.phone)}
          />
        )}
      </Row>
    </>
  );
}
