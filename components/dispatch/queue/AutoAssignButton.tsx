import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/core/Chip';
import { IconButton } from '@/components/core/IconButton';
import { colors } from '@/constants/theme';
import { useAutoAssignSettings } from '@/hooks/auto-assign';
import { AutoAssignSheet } from './AutoAssignSheet';

export function AutoAssignButton({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const settings = useAutoAssignSettings().data;
  const [isOpen, setIsOpen] = useState(false);
  if (!settings) return null;

  const status = settings.enabled
    ? t('dispatch.autoAssign.on', { seconds: settings.delaySeconds })
    : t('dispatch.autoAssign.off');
  const buttonProps = {
    icon: settings.enabled ? 'flash' : 'pause',
    label: status,
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} color={settings.enabled ? colors.mint : colors.inkMuted} />
      ) : (
        <Chip {...buttonProps} />
      )}
      {isOpen && <AutoAssignSheet settings={settings} onClose={() => setIsOpen(false)} />}
    </>
  );
}
