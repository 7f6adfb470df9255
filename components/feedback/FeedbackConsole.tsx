import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Row } from '@/components/core/Stack';
import { Stars } from '@/components/core/Stars';
import { Tabs } from '@/components/core/Tabs';
import { Text } from '@/components/core/Text';
import { ConsolePage } from '@/components/dispatch/ConsolePage';
import { SplitCard } from '@/components/dispatch/SplitCard';
import { ContactRow } from '@/components/support/ContactRow';
import { colors } from '@/constants/theme';
import type { DispatchFeedback, FeedbackQuery } from '@/domain/contracts/feedback';
import { useFeedbackList } from '@/hooks/feedback';
import { useFormat } from '@/hooks/use-format';
import { getQueueOrderPath } from '@/lib/console-paths';

const SUBJECTS = ['trip', 'app'] as const;
const MAX_LOW_STARS = 2;

const FeedbackCard = memo(function FeedbackCard({ feedback }: { feedback: DispatchFeedback }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormat();
  const { orderId, driverRating } = feedback;

  return (
    <SplitCard
      tone={feedback.stars <= MAX_LOW_STARS ? 'warning' : undefined}
      aside={
        <>
          <ContactRow
            caption={t('companies.passenger')}
            name={feedback.passengerName ?? t('companies.deletedAccount')}
            phone={feedback.passengerPhone}
          />
          {orderId ? (
            <Button
              size="small"
              variant="secondary"
              icon="receipt"
              label={t('profile.feedback.order', { number: feedback.orderNumber })}
              onPress={() => router.navigate(getQueueOrderPath(orderId))}
            />
          ) : null}
        </>
      }
    >
      <Row wrap>
        <Stars value={feedback.stars} size={18} />
        <Text variant="caption" color={colors.inkMuted}>
          {formatDateTime(feedback.createdAt)}
        </Text>
      </Row>
      <Text selectable color={feedback.comment ? colors.ink : colors.inkMuted}>
        {feedback.comment || t('companies.feedback.noComment')}
      </Text>
      {driverRating !== null && (
        <Text variant="caption" color={colors.inkSecondary}>
          {t('companies.feedback.driver', { name: feedback.driverName, rating: formatNumber(driverRating) })}
        </Text>
      )}
    </SplitCard>
  );
});

export function FeedbackConsole() {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<FeedbackQuery['subject']>('trip');
  const feedbackQuery = useFeedbackList(subject);
  const tabs = SUBJECTS.map((value) => ({ value, label: t(`companies.feedback.tabs.${value}`) }));

  return (
    <ConsolePage
      title={t('companies.feedback.title')}
      subtitle={t('companies.feedback.subtitle')}
      scroll={false}
      padded={false}
    >
      <PagedList
        query={feedbackQuery}
        getKey={(feedback) => feedback.id}
        renderItem={(feedback) => <FeedbackCard feedback={feedback} />}
        header={
          <Tabs label={t('companies.feedback.title')} value={subject} options={tabs} onChange={setSubject} />
        }
        empty={
          <EmptyState
            icon="star"
            title={t('companies.feedback.emptyTitle')}
            message={t('companies.feedback.emptyMessage')}
          />
        }
      />
    </ConsolePage>
  );
}
