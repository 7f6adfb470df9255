import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Checkbox } from '@/components/core/Checkbox';
import { EmptyState } from '@/components/core/EmptyState';
import { Header, navigateBack } from '@/components/core/Header';
import { Screen } from '@/components/core/Screen';
import { useDeleteAccount } from '@/hooks/account-deletion';
import { useErrorText } from '@/hooks/use-error-text';
import { showToast } from '@/store/toast';

export function DeletionConfirmStep({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const deleteAccount = useDeleteAccount(() => showToast(t('profile.deletion.done')));
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Screen
      header={
        <Header
          title={t('profile.deletion.title')}
          subtitle={t('profile.deletion.step', { step: 2 })}
          onBack={onBack}
        />
      }
      footer={
        <>
          {deleteAccount.error && <Banner tone="danger" message={getErrorText(deleteAccount.error)} />}
          <Button
            variant="danger"
            label={t('profile.deletion.confirm')}
            disabled={!isAcknowledged}
            loading={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate()}
          />
          <Button
            variant="secondary"
            label={t('profile.deletion.keep')}
            disabled={deleteAccount.isPending}
            onPress={() => navigateBack('/profile')}
          />
        </>
      }
    >
      <EmptyState
        icon="trash"
        tone="danger"
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
      />
      <Checkbox
        label={t('profile.deletion.acknowledge')}
        checked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </Screen>
  );
}
