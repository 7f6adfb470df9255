import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Field } from '@/components/core/Field';
import { MAX_ENTRANCE_LENGTH } from '@/domain/place-limits';

type EntranceFieldProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing' | 'autoFocus'>;

export function EntranceField(props: EntranceFieldProps) {
  const { t } = useTranslation();
  return <Field {...props} label={t('map.entrance')} maxLength={MAX_ENTRANCE_LENGTH} returnKeyType="done" />;
}
