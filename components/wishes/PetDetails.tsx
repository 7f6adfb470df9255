import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Column } from '@/components/core/Stack';
import { Switch } from '@/components/core/Switch';
import { PET_KINDS, PET_SIZES } from '@/domain/enums';
import type { WishOf } from '@/lib/wish-form';

interface PetDetailsProps {
  wish: WishOf<'pet'>;
  onChange: (wish: WishOf<'pet'>) => void;
}

export function PetDetails({ wish, onChange }: PetDetailsProps) {
  const { t } = useTranslation();
  const canBeGuideDog = !wish.petKind || wish.petKind === 'dog';
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('wishes.pet.kind')}
        value={wish.petKind ?? null}
        options={PET_KINDS.map((kind) => ({ value: kind, label: t(`wishes.pet.kinds.${kind}`) }))}
        onChange={(petKind) =>
          onChange({ ...wish, petKind, isGuideDog: petKind === 'dog' ? wish.isGuideDog : undefined })
        }
      />
      <SegmentedControl
        label={t('wishes.pet.size')}
        value={wish.petSize ?? null}
        options={PET_SIZES.map((size) => ({ value: size, label: t(`wishes.pet.sizes.${size}`) }))}
        onChange={(petSize) => onChange({ ...wish, petSize })}
      />
      <Switch
        label={t('wishes.pet.carrier')}
        checked={Boolean(wish.hasCarrier)}
        onChange={(hasCarrier) => onChange({ ...wish, hasCarrier })}
      />
      {canBeGuideDog && (
        <Switch
          label={t('wishes.pet.guideDog')}
          description={t('wishes.pet.guideDogHint')}
          checked={Boolean(wish.isGuideDog)}
          onChange={(isGuideDog) => onChange({ ...wish, petKind: 'dog', isGuideDog })}
        />
      )}
    </Column>
  );
}
