import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Notice } from '@/domain/contracts/notices';
import { useFormat } from '@/hooks/use-format';
import { formatNoticeBody, NOTICE_STYLES, openNotice } from './notice-display';

export const NoticeCard = memo(function NoticeCard({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Card onPress={() => openNotice(notice)}>
      <Row align="flex-start">
        <IconTile {...NOTICE_STYLES[notice.kind]} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{notice.title}</Text>
          <Text variant="caption" color={colors.inkSecondary}>
            {formatNoticeBody(notice.body)}
          </Text>
          <Row justify="space-between" gap="sm" wrap>
            <Text variant="caption" color={colors.inkMuted}>
              {formatDateTime(notice.createdAt)}
            </Text>
            {notice.readAt === null && <Badge label={t('notices.new')} tone="gold" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
