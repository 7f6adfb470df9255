import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import { IconButton } from '@/components/core/IconButton';
import { useSignOut } from '@/hooks/session';

export function SignOutButton({ compact = false }: { compact?: boolean }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const props = {
    icon: 'log-out',
    label: t('common.signOut.action'),
    onPress: () => setIsConfirming(true),
  } as const;

  function handleConfirm() {
    setIsConfirming(false);
    void signOut();
  }

  return (
    <>
      {compact ? <IconButton {...props} /> : <Button {...props} variant="secondary" />}
      <Dialog
        visible={isConfirming}
        title={t('common.signOut.title')}
        message={t('common.signOut.message')}
        confirmLabel={props.label}
        destructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
