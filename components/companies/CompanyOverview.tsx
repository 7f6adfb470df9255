import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { IconButton } from '@/components/core/IconButton';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { Company } from '@/domain/contracts/companies';
import { useUpdateCompany } from '@/hooks/companies';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/store/toast';
import { CompanyCode } from './CompanyCode';
import { CompanySheet } from './CompanySheet';

export function CompanyOverview({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getErrorText } = useErrorText();
  const updateCompany = useUpdateCompany();
  const [action, setAction] = useState<'edit' | 'deactivate' | null>(null);
  const { id, active, monthlyLimit } = company;

  function activateCompany() {
    updateCompany.mutate(
      { id, active: true },
      {
        onSuccess: () => showToast(t('companies.status.activated')),
        onError: (error) => showToast(getErrorText(error), 'danger'),
      },
    );
  }

  return (
    <Column>
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="title" style={styles.cell}>
          {company.name}
        </Text>
        <Row wrap gap="sm" style={styles.status}>
          <Badge
            dot
            tone={active ? 'success' : 'warning'}
            label={t(active ? 'companies.active' : 'companies.inactive')}
          />
          {active ? (
            <Button
              size="small"
              variant="secondary"
              icon="pause"
              label={t('companies.status.deactivate')}
              onPress={() => setAction('deactivate')}
            />
          ) : (
            <Button
              size="small"
              variant="secondary"
              icon="play"
              label={t('companies.status.activate')}
              loading={updateCompany.isPending}
              onPress={activateCompany}
            />
          )}
        </Row>
      </Row>
      <Row wrap align="stretch">
        <Card style={styles.cell}>
          <CompanyCode company={company} />
        </Card>
        <Card style={styles.cell}>
          <Row>
            <Column fill gap="xxs">
              <Text variant="caption" color={colors.inkMuted}>
                {t('companies.limit.title')}
              </Text>
              <Text variant="heading">
                {monthlyLimit === null ? t('companies.limit.none') : formatMoney(monthlyLimit)}
              </Text>
            </Column>
            <IconButton
              icon="create"
              label={t('companies.form.editTitle')}
              onPress={() => setAction('edit')}
            />
          </Row>
        </Card>
      </Row>
      {action === 'edit' && (
        <CompanySheet
          company={company}
          onSave={(values) => updateCompany.mutateAsync({ id, ...values })}
          onClose={() => setAction(null)}
        />
      )}
      {action === 'deactivate' && (
        <ConfirmDialog
          title={t('companies.status.deactivateTitle')}
          message={t('companies.status.deactivateMessage')}
          confirmLabel={t('companies.status.deactivate')}
          onConfirm={() => updateCompany.mutateAsync({ id, active: false })}
          onClose={() => setAction(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  status: { flexShrink: 1 },
});
