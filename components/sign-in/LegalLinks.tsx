import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, layout, radii, space } from '@/constants/theme';

const DOCUMENTS = ['privacy', 'terms'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.links}>
      {DOCUMENTS.map((document) => (
        <Touchable key={document} onPress={() => router.push(`/legal/${document}`)} style={styles.link}>
          <Text variant="caption" color={colors.link} style={styles.label}>
            {t(`signIn.${document}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligned with the label of the checkbox above.
  links: { paddingLeft: 36, rowGap: 0, columnGap: space.lg },
  link: { minHeight: layout.touchTarget, justifyContent: 'center', borderRadius: radii.sm },
  label: { textDecorationLine: 'underline' },
});
