import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { BookedTariff } from '@/domain/contracts/tariffs';
import { getWaitingTerms } from '@/domain/receipt';
import { calculatePaidWaiting } from '@/domain/waiting';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { formatTimer } from '@/lib/format';

/** Counts the free minutes down, then the paid minutes and their cost up. */
export function WaitingMeter({ tariff, startedAt }: { tariff: BookedTariff; startedAt: string }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormat();
  const now = useNow();
  const terms = getWaitingTerms(tariff);
  const elapsedSeconds = Math.floor((now.getTime() - Date.parse(startedAt)) / 1000);
  const freeSecondsLeft = terms.freeMinutes * 60 - Math.max(0, elapsedSeconds);
  const isPaid = freeSecondsLeft <= 0;
  const rate = formatMoney(terms.perMinute);

  function getCaption(): string {
    if (isPaid)
      return t('tracking.waiting.paidTerms', { timer: formatTimer(Math.abs(freeSecondsLeft)), rate });
    if (elapsedSeconds < 0) return t('tracking.waiting.startsAt', { time: formatTime(startedAt) });
    return t('tracking.waiting.freeTerms', { rate });
  }

  return (
    <Card tone={isPaid ? 'warning' : undefined} testID="waiting-meter">
      <Row>
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t(isPaid ? 'tracking.waiting.paid' : 'tracking.waiting.free')}</Text>
          <Text variant="caption" color={colors.inkSecondary} tabular>
            {getCaption()}
          </Text>
        </Column>
        <Text role="timer" variant="title" color={isPaid ? colors.amber : colors.mint} tabular>
          {isPaid
            ? `+${formatMoney(calculatePaidWaiting(terms, startedAt, now).amount)}`
            : formatTimer(freeSecondsLeft)}
        </Text>
      </Row>
    </Card>
  );
}
