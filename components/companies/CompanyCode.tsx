import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { IconButton } from '@/components/core/IconButton';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Company } from '@/domain/contracts/companies';
import { useReplaceCompanyCode } from '@/hooks/companies';
import { showToast } from '@/store/toast';

export function CompanyCode({ company }: { company: Company }) {
  const { t } = useTranslation();
  const replaceCode = useReplaceCompanyCode(company.id);
  const [isReplacing, setIsReplacing] = useState(false);

  async function copyCode() {
    const isCopied = await setStringAsync(company.code).catch(() => false);
    if (isCopied) showToast(t('companies.code.copied'));
    else showToast(t('companies.code.copyFailed'), 'danger');
  }

  return (
    <Row gap="sm">
      <Column fill gap="xxs">
        <Text variant="caption" color={colors.inkMuted}>
          {t('companies.code.title')}
        </Text>
        <Text selectable variant="heading" style={styles.code} testID="company-code">
          {company.code}
        </Text>
      </Column>
      <IconButton icon="copy" label={t('companies.code.copy')} onPress={copyCode} />
      <IconButton icon="refresh" label={t('companies.code.replace')} onPress={() => setIsReplacing(true)} />
      {isReplacing && (
        <ConfirmDialog
          title={t('companies.code.replaceTitle')}
          message={t('companies.code.replaceMessage')}
          confirmLabel={t('companies.code.replace')}
          onConfirm={() => replaceCode.mutateAsync()}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
