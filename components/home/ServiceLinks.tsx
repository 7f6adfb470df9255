import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, radii, space } from '@/constants/theme';

const SERVICES = [
  { name: 'routes', icon: 'repeat' },
  { name: 'rentals', icon: 'key' },
] as const;

export function ServiceLinks() {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch">
      {SERVICES.map(({ name, icon }) => (
        <Card key={name} onPress={() => router.push(`/${name}`)} style={styles.link}>
          <Icon name={icon} color={colors.gold} />
          <Text variant="captionStrong" style={styles.label}>
            {t(`home.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
  },
  label: { flex: 1 },
});
