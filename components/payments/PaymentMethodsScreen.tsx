import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/core/Header';
import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { usePaymentMethods } from '@/hooks/payment-methods';
import { AddCardSheet } from './AddCardSheet';
import { LinkCompanySheet } from './LinkCompanySheet';
import { PaymentMethodRow } from './PaymentMethodRow';

function PaymentMethodGroups({ methods, isEditing }: { methods: PaymentMethod[]; isEditing: boolean }) {
  const { t } = useTranslation();
  const [addedKind, setAddedKind] = useState<'card' | 'corporate' | null>(null);
  const personalMethods = methods.filter((method) => method.kind !== 'corporate');
  const corporateMethod = methods.find((method) => method.kind === 'corporate');

  return (
    <>
      <Text color={colors.inkSecondary}>{t('profile.payment.intro')}</Text>
      <ListGroup title={t('profile.payment.personal')}>
        {personalMethods.map((method) => (
          <PaymentMethodRow key={method.id} method={method} isEditing={isEditing} />
        ))}
        <ListRow
          icon="add"
          tone="info"
          title={t('profile.payment.addCard')}
          onPress={() => setAddedKind('card')}
        />
      </ListGroup>
      <ListGroup title={t('profile.payment.business')}>
        {corporateMethod ? (
          <PaymentMethodRow method={corporateMethod} isEditing={isEditing} />
        ) : (
          <ListRow
            icon="add"
            tone="info"
            title={t('profile.payment.linkCompany')}
            subtitle={t('profile.payment.linkHint')}
            onPress={() => setAddedKind('corporate')}
          />
        )}
      </ListGroup>
      {addedKind === 'card' && <AddCardSheet onClose={() => setAddedKind(null)} />}
      {addedKind === 'corporate' && <LinkCompanySheet onClose={() => setAddedKind(null)} />}
    </>
  );
}

export function PaymentMethodsScreen() {
  const { t } = useTranslation();
  const methodsQuery = usePaymentMethods();
  const [isEditing, setIsEditing] = useState(false);
  const hasRemovableMethod = methodsQuery.data?.some((method) => method.kind !== 'cash');
  const editButton = (isEditing || hasRemovableMethod) && (
    <IconButton
      icon={isEditing ? 'checkmark' : 'create'}
      variant={isEditing ? 'primary' : 'filled'}
      label={t(isEditing ? 'common.done' : 'profile.payment.edit')}
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  return (
    <Screen header={<Header title={t('profile.payment.title')} backTo="/profile" actions={editButton} />}>
      <QueryState query={methodsQuery}>
        {(methods) => <PaymentMethodGroups methods={methods} isEditing={isEditing} />}
      </QueryState>
    </Screen>
  );
}
