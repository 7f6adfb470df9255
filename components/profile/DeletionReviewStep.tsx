import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Header } from '@/components/core/Header';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import type { DeletionPreview } from '@/domain/contracts/profile';
import { useDeletionPreview } from '@/hooks/account-deletion';

function CancellationList({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const rows = [
    { icon: 'car', title: t('profile.deletion.orders'), count: preview.openOrderCount },
    { icon: 'repeat', title: t('profile.routes'), count: preview.openRouteCount },
    { icon: 'key', title: t('profile.deletion.rentals'), count: preview.openRentalCount },
  ] as const;
  const affectedRows = rows.filter((row) => row.count > 0);
  if (affectedRows.length === 0) return null;

  return (
    <ListGroup title={t('profile.deletion.cancelled')}>
      {affectedRows.map(({ icon, title, count }) => (
        <ListRow key={icon} icon={icon} tone="warning" title={title} value={String(count)} />
      ))}
    </ListGroup>
  );
}

export function DeletionReviewStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  const previewQuery = useDeletionPreview();
  const canContinue = previewQuery.data?.activeOrderId === null;

  return (
    <Screen
      header={
        <Header
          title={t('profile.deletion.title')}
          subtitle={t('profile.deletion.step', { step: 1 })}
          backTo="/profile"
        />
      }
      footer={
        <Button variant="danger" label={t('common.continue')} disabled={!canContinue} onPress={onContinue} />
      }
    >
      <QueryState query={previewQuery}>
        {(preview) => (
          <>
            {preview.activeOrderId ? (
              <Banner
                tone="warning"
                title={t('profile.deletion.activeRideTitle')}
                message={t('profile.deletion.activeRideMessage')}
                action={{
                  label: t('profile.deletion.openRide'),
                  onPress: () => router.replace(`/orders/${preview.activeOrderId}`),
                }}
              />
            ) : (
              <CancellationList preview={preview} />
            )}
            <ListGroup title={t('profile.deletion.removed')}>
              <ListRow
                icon="person"
                title={t('profile.deletion.identity')}
                subtitle={t('profile.deletion.identityHint')}
              />
              <ListRow
                icon="location"
                title={t('profile.deletion.places')}
                subtitle={t('profile.deletion.placesHint')}
              />
              <ListRow
                icon="wallet"
                title={t('profile.payment.title')}
                subtitle={t('profile.deletion.paymentHint')}
              />
              <ListRow
                icon="chatbubbles"
                title={t('profile.deletion.messages')}
                subtitle={t('profile.deletion.messagesHint')}
              />
            </ListGroup>
            <ListGroup title={t('profile.deletion.kept')}>
              <ListRow
                icon="receipt"
                tone="info"
                title={t('profile.deletion.trips')}
                subtitle={t('profile.deletion.tripsHint')}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
