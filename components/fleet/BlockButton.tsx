import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import type { StaffMember } from '@/domain/contracts/fleet';
import { useSetBlocked, type StaffGroup } from '@/hooks/fleet';
import { showToast } from '@/store/toast';

interface BlockButtonProps {
  group: StaffGroup | 'drivers';
  member: StaffMember;
  onChanged: () => void;
}

export function BlockButton({ group, member, onChanged }: BlockButtonProps) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(group, member.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const [action] = useState<'block' | 'unblock'>(member.isBlocked ? 'unblock' : 'block');
  const isBlocking = action === 'block';

  async function applyAction() {
    await setBlocked.mutateAsync(isBlocking);
    onChanged();
    showToast(t('fleet.saved'));
  }

  return (
    <>
      <Button
        size="small"
        variant={isBlocking ? 'danger' : 'secondary'}
        label={t(`fleet.${action}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive={isBlocking}
          title={t(`fleet.${action}.title`)}
          message={t(isBlocking ? `fleet.${group}.blockMessage` : 'fleet.unblock.message', {
            name: member.name,
          })}
          confirmLabel={t(`fleet.${action}.action`)}
          onConfirm={applyAction}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
