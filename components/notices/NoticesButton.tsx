import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/core/IconButton';
import { useUnreadNoticeCount } from '@/hooks/notices';

export function NoticesButton({ variant }: Pick<ComponentProps<typeof IconButton>, 'variant'>) {
  const { t } = useTranslation();
  const unreadCount = useUnreadNoticeCount();
  return (
    <IconButton
      icon="notifications"
      label={unreadCount > 0 ? t('notices.titleWithUnread', { unreadCount }) : t('notices.title')}
      variant={variant}
      badgeCount={unreadCount}
      onPress={() => router.push('/notices')}
    />
  );
}
