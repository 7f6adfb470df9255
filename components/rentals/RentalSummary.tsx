import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { Banner } from '@/components/core/Banner';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors, type Tone } from '@/constants/theme';
import type { RentalRequest } from '@/domain/contracts/rentals';
import type { RentalRequestState } from '@/domain/enums';
import { useFormat } from '@/hooks/use-format';

const STATE_TONES: Record<RentalRequestState, Tone> = {
  new: 'info',
  contacted: 'success',
  closed: 'neutral',
};

export function RentalSummary({ rental }: { rental: RentalRequest }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();

  return (
    <>
      <Row>
        <Column fill gap="xxs">
          <Text variant="captionStrong" color={colors.inkSecondary}>
            {t('profile.rentals.number', { number: rental.number })}
          </Text>
          <Text variant="caption" color={colors.inkMuted}>
            {formatDateTime(rental.createdAt)}
          </Text>
        </Column>
        <Badge dot tone={STATE_TONES[rental.state]} label={t(`profile.rentals.states.${rental.state}`)} />
      </Row>
      <Row gap="lg">
        <CarIllustration serviceClass={rental.class} width={104} />
        <Column fill gap="xxs">
          <Text variant="heading">{t(`catalog.class.${rental.class}`)}</Text>
          <Text variant="caption" color={colors.inkSecondary}>
            {t('profile.rentals.term', { count: rental.months, date: formatDate(rental.startDate) })}
          </Text>
        </Column>
      </Row>
      {rental.comment ? (
        <Text selectable color={colors.inkSecondary}>
          {rental.comment}
        </Text>
      ) : null}
      {rental.reply ? (
        <Banner icon="headset" title={t('profile.rentals.reply')} message={rental.reply} />
      ) : null}
    </>
  );
}
