import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactNameField, ContactPhoneField } from '@/components/core/ContactFields';
import { Select } from '@/components/core/Select';
import { Row } from '@/components/core/Stack';
import type { FieldErrors } from '@/domain/errors';
import { MAX_CHILD_AGE } from '@/domain/limits';
import { useErrorText } from '@/hooks/use-error-text';
import { hasChildDetails, type Child, type WishOf } from '@/lib/wish-form';
import { formatAge } from './use-wish-text';

const UNSPECIFIED_AGE = -1;

interface NannyDetailsProps {
  wish: WishOf<'nanny'>;
  childCount: number;
  errors: FieldErrors;
  /** Shown under the children's ages. */
  seatAdvice: ReactNode;
  onChange: (wish: WishOf<'nanny'>) => void;
}

export function NannyDetails({ wish, childCount, errors, seatAdvice, onChange }: NannyDetailsProps) {
  const { t } = useTranslation();
  const { getFieldErrorText } = useErrorText();
  const children = Array.from(
    { length: childCount },
    (_, index): Child => wish.children?.[index] ?? { name: '' },
  );
  // Blank rows are not sent, so error paths index the other rows only.
  const sentChildren = children.filter(hasChildDetails);
  const ageOptions = [
    { value: UNSPECIFIED_AGE, label: '—' },
    ...Array.from({ length: MAX_CHILD_AGE + 1 }, (_, age) => ({ value: age, label: formatAge(t, age) })),
  ];

  function updateChild(target: Child, changes: Partial<Child>) {
    onChange({
      ...wish,
      children: children.map((child) => (child === target ? { ...child, ...changes } : child)),
    });
  }

  return (
    <>
      {children.map((child, index) => (
        <Row key={index} gap="sm" align="flex-start" wrap>
          <ContactNameField
            label={
              childCount > 1
                ? t('wishes.nanny.numberedChildName', { number: index + 1 })
                : t('wishes.nanny.childName')
            }
            value={child.name}
            onChangeText={(name) => updateChild(child, { name })}
            error={getFieldErrorText(errors[`nanny.children.${sentChildren.indexOf(child)}.name`])}
            style={styles.name}
          />
          <Select
            label={t('wishes.nanny.age')}
            value={child.age ?? UNSPECIFIED_AGE}
            options={ageOptions}
            onChange={(age) => updateChild(child, { age: age === UNSPECIFIED_AGE ? undefined : age })}
            style={styles.age}
          />
        </Row>
      ))}
      {seatAdvice}
      <ContactNameField
        label={t('wishes.nanny.guardianName')}
        value={wish.guardianName ?? ''}
        onChangeText={(guardianName) => onChange({ ...wish, guardianName })}
        error={getFieldErrorText(errors['nanny.guardianName'])}
      />
      <ContactPhoneField
        label={t('wishes.nanny.guardianPhone')}
        value={wish.guardianPhone ?? ''}
        onChangeText={(guardianPhone) => onChange({ ...wish, guardianPhone })}
        error={getFieldErrorText(errors['nanny.guardianPhone'])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: 150 },
  age: { width: 116 },
});
