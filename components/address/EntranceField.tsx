import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { MAX_ENTRANCE_LENGTH } from '@/domain/limits';

type EntranceFieldProps = Pick<
  ComponentProps<typeof Field>,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'ref'
>;

export function EntranceField(props: EntranceFieldProps) {
  const { t } = useTranslation();
  return <Field {...props} label={t('map.entrance')} maxLength={MAX_ENTRANCE_LENGTH} returnKeyType="done" />;
}
