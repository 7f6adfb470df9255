import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/core/Avatar';
import { IconButton } from '@/components/core/IconButton';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import { useCallPhone } from '@/hooks/use-call-phone';
import { useFormat } from '@/hooks/use-format';

/** A passenger's name and phone with a call button, for the console. Both are null after account deletion. */
export function PassengerContact({ name, phone }: { name: string | null; phone: string | null }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const callPhone = useCallPhone();
  return (
    <Row>
      <Avatar name={name} size={40} tone={phone ? 'info' : 'neutral'} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{name ?? t('companies.deletedAccount')}</Text>
        {phone ? (
          <Text selectable variant="caption" color={colors.inkMuted}>
            {formatPhone(phone)}
          </Text>
        ) : null}
      </Column>
      {phone ? (
        <IconButton icon="call" label={t('companies.call', { name })} onPress={() => callPhone(phone)} />
      ) : null}
    </Row>
  );
}
