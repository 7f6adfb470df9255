import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { CallDispatcherButton } from '@/components/support/CallDispatcherButton';
import type { Trip } from '@/domain/contracts/order';
import { useCallPhone } from '@/hooks/use-call-phone';
import { useFormat } from '@/hooks/use-format';

/** Shows only what the driver has reported. A finished trip alone never implies a handover. */
export function HandoverBanner({ trip: { handover, nanny, state } }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const callPhone = useCallPhone();
  if (!handover) return null;

  const time = formatTime(handover.reportedAt);
  if (handover.outcome === 'handed_over') {
    const message = t('tracking.handover.done', { name: handover.recipientName, time });
    return (
      <Banner
        tone="success"
        icon="shield-checkmark"
        title={t('tracking.handover.doneTitle')}
        message={message}
      />
    );
  }

  const isOngoing = state === 'on_trip';
  return (
    <Banner
      tone={isOngoing ? 'danger' : 'warning'}
      title={t('tracking.handover.nobodyTitle')}
      message={t(isOngoing ? 'tracking.handover.nobody' : 'tracking.handover.nobodyPast', { time })}
    >
      {isOngoing && nanny && (
        <Button
          label={t('tracking.nanny.call')}
          icon="call"
          size="small"
          onPress={() => void callPhone(nanny.phone)}
        />
      )}
      <CallDispatcherButton size="small" />
    </Banner>
  );
}
