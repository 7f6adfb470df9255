import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/core/IconButton';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import { useCallPhone } from '@/hooks/use-call-phone';
import { formatPhone } from '@/lib/phone-text';
import { joinDetails } from '@/lib/text';

interface ContactRowProps {
  /** The person's part in the order. */
  caption: string;
  name?: string | null;
  phone?: string | null;
  actions?: ReactNode;
}

/** Shows the number as text too, for a dispatcher who dials from a desk phone. */
export function ContactRow({ caption, name, phone, actions }: ContactRowProps) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <Row gap="sm">
      <Column fill gap="xxs">
        {name ? <Text variant="bodyStrong">{name}</Text> : null}
        <Text selectable variant="caption" color={colors.inkMuted}>
          {joinDetails([phone && formatPhone(phone), caption])}
        </Text>
      </Column>
      {actions}
      {phone ? (
        <IconButton
          icon="call"
          label={t('dispatch.order.call', { name: name || caption })}
          onPress={() => void callPhone(phone)}
        />
      ) : null}
    </Row>
  );
}
