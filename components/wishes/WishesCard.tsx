import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/core/FieldError';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/core/Section';
import { space } from '@/constants/theme';
import type { WishRequest } from '@/domain/contracts/wish';
import type { ServiceClass } from '@/domain/enums';
import { WishList } from './WishList';

interface WishesCardProps {
  wishes: readonly WishRequest[];
  serviceClass: ServiceClass;
  error?: string;
  onEdit: () => void;
}

/** A form's section with the chosen wishes and the row that opens `WishesSheet`. */
export function WishesCard({ wishes, serviceClass, error, onEdit }: WishesCardProps) {
  const { t } = useTranslation();
  const hasWishes = wishes.length > 0;
  const examples = t(serviceClass === 'delivery' ? 'wishes.deliveryExamples' : 'wishes.examples');
  return (
    <Section title={t('wishes.title')}>
      <ListGroup>
        {hasWishes && (
          <View style={styles.list}>
            <WishList wishes={wishes} />
          </View>
        )}
        <ListRow
          icon={hasWishes ? 'create' : 'sparkles'}
          tone={hasWishes ? 'neutral' : 'gold'}
          title={t(hasWishes ? 'wishes.edit' : 'wishes.add')}
          subtitle={hasWishes ? undefined : examples}
          onPress={onEdit}
        />
      </ListGroup>
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
});
