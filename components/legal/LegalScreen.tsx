import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Header } from '@/components/core/Header';
import { IconTile } from '@/components/core/IconTile';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Screen } from '@/components/core/Screen';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { SupportPhoneRow } from '@/components/profile/SupportPhoneRow';
import { colors } from '@/constants/theme';
import { useConfig } from '@/hooks/config';

const DOCUMENT_ICONS = { privacy: 'shield-checkmark', terms: 'document-text' } as const;

export function LegalScreen({ document }: { document: keyof typeof DOCUMENT_ICONS }) {
  const { t } = useTranslation();
  const { data: config } = useConfig();
  const sections: Record<string, { title: string; body: string }> = t(`legal.${document}.sections`, {
    returnObjects: true,
  });

  return (
    <Screen header={<Header title={t(`legal.${document}.title`)} backTo="/" />}>
      <Card tone="info">
        <IconTile icon={DOCUMENT_ICONS[document]} tone="info" size={44} />
        <Text>{t(`legal.${document}.summary`)}</Text>
      </Card>
      {Object.values(sections).map(({ title, body }, index) => (
        <Column key={title} gap="xs">
          <Text role="heading" aria-level={2} variant="heading">{`${index + 1}. ${title}`}</Text>
          <Text selectable color={colors.inkSecondary}>
            {body}
          </Text>
        </Column>
      ))}
      {config && (
        <ListGroup title={t('legal.operator')}>
          <ListRow icon="business" title={config.operatorName} />
          <SupportPhoneRow phone={config.supportPhone} />
        </ListGroup>
      )}
    </Screen>
  );
}
