import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Sheet } from '@/components/core/Sheet';
import { useModalFocus } from '@/components/core/use-modal-focus';
import type { Place } from '@/domain/contracts/place';
import { EntranceField } from './EntranceField';

interface EntranceSheetProps {
  place: Place;
  onSave: (place: Place) => void;
  onClose: () => void;
}

export function EntranceSheet({ place, onSave, onClose }: EntranceSheetProps) {
  const { t } = useTranslation();
  const inputRef = useModalFocus();
  const [entrance, setEntrance] = useState(place.entrance ?? '');

  function saveEntrance() {
    onSave({ ...place, entrance: entrance.trim() || null });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('map.entranceTitle')}
      subtitle={place.address}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={saveEntrance} />}
    >
      <EntranceField
        ref={inputRef}
        value={entrance}
        onChangeText={setEntrance}
        onSubmitEditing={saveEntrance}
      />
    </Sheet>
  );
}
