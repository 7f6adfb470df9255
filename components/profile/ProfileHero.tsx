import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/core/Avatar';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Profile } from '@/domain/contracts/profile';
import { useFormat } from '@/hooks/use-format';
import { NameSheet } from './NameSheet';

export function ProfileHero({ profile, companyName }: { profile: Profile; companyName?: string | null }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <Row>
        <Avatar name={profile.name} size={56} tone="gold" />
        <Column fill gap="xxs">
          <Text variant="heading">{profile.name}</Text>
          <Text variant="caption" color={colors.inkSecondary}>
            {formatPhone(profile.phone)}
          </Text>
        </Column>
        <IconButton
          icon="create"
          color={colors.gold}
          label={t('profile.name.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {companyName ? (
        <>
          <Divider />
          <Row gap="sm">
            <Icon name="briefcase" size={16} color={colors.link} />
            <Column fill>
              <Text variant="captionStrong" color={colors.link}>
                {companyName}
              </Text>
            </Column>
          </Row>
        </>
      ) : null}
      {isEditing && <NameSheet initialName={profile.name} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
