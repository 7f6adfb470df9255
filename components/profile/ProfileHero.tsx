import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, space } from '@/constants/theme';
import type { Profile } from '@/domain/contracts/profile';
import { formatPhone } from '@/lib/phone-text';
import { NameSheet } from './NameSheet';

export function ProfileHero({ profile, companyName }: { profile: Profile; companyName?: string | null }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <Avatar name={profile.name} size={64} tone="gold" />
      <Column gap="xxs" style={styles.identity}>
        <Text variant="title" align="center">
          {profile.name}
        </Text>
        <Text color={colors.inkSecondary} align="center">
          {formatPhone(profile.phone)}
        </Text>
      </Column>
      {companyName ? (
        <Text variant="captionStrong" color={colors.link} align="center">
          {companyName}
        </Text>
      ) : null}
      <IconButton
        icon="create"
        color={colors.gold}
        label={t('profile.name.edit')}
        onPress={() => setIsEditing(true)}
        style={styles.editButton}
      />
      {isEditing && <NameSheet initialName={profile.name} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.md },
  identity: { alignSelf: 'stretch' },
  editButton: { position: 'absolute', top: space.md, right: space.md },
});
