import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/core/Chip';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { Row } from '@/components/core/Stack';
import { useModalFocus } from '@/components/core/use-modal-focus';
import { useServerValidatedSubmit } from '@/hooks/use-form-submit';

const SUGGESTED_NAME_KEYS = ['home', 'office', 'school'] as const;

interface FavoriteNameSheetProps {
  title: string;
  address: string;
  initialLabel?: string;
  /** The sheet closes when the promise resolves, and shows a rejection in place. */
  onSubmit: (label: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function FavoriteNameSheet({
  title,
  address,
  initialLabel = '',
  onSubmit,
  onClose,
  children,
}: FavoriteNameSheetProps) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(initialLabel);
  const inputRef = useModalFocus();
  const form = useServerValidatedSubmit({ label }, () => onSubmit(label.trim()).then(onClose));

  return (
    <FormSheet form={form} title={title} subtitle={address} submitLabel={t('common.save')} onClose={onClose}>
      <Field
        label={t('map.favorite.name')}
        value={label}
        error={form.getFieldError('label')}
        ref={inputRef}
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={form.submit}
      />
      <Row gap="sm" wrap>
        {SUGGESTED_NAME_KEYS.map((key) => t(`map.favorite.suggestions.${key}`)).map((name) => (
          <Chip key={name} label={name} onPress={() => setLabel(name)} />
        ))}
      </Row>
      {children}
    </FormSheet>
  );
}
