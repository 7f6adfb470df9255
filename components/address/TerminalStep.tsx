import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import { Header } from '@/components/core/Header';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Screen } from '@/components/core/Screen';
import type { Place } from '@/domain/contracts/place';
import type { PlaceSuggestion } from '@/domain/contracts/places';
import { MAX_ENTRANCE_LENGTH } from '@/domain/limits';

const TERMINAL_PREFIX = /^(терминал|terminal)\s*/i;

interface TerminalStepProps {
  airport: PlaceSuggestion;
  onSelect: (place: Place) => void;
  onBack: () => void;
}

export function TerminalStep({ airport, onSelect, onBack }: TerminalStepProps) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const terminals = airport.terminals ?? [];
  const name = typedName.trim().replace(TERMINAL_PREFIX, '');

  function selectTypedTerminal() {
    setIsSubmitted(true);
    if (!name) return;
    const terminal = t('map.terminal.name', { name });
    onSelect({
      ...airport,
      kind: 'terminal',
      label: `${airport.label}, ${terminal}`,
      address: `${airport.address}, ${terminal}`,
    });
  }

  return (
    <Screen
      header={<Header title={t('map.terminal.title')} subtitle={airport.label} onBack={onBack} />}
      footer={
        (terminals.length === 0 || name !== '') && (
          <Button label={t('common.done')} onPress={selectTypedTerminal} />
        )
      }
    >
      {terminals.length > 0 && (
        <ListGroup>
          {terminals.map((terminal) => (
            <ListRow
              key={terminal.label}
              icon="airplane"
              tone="info"
              title={terminal.label}
              onPress={() => onSelect(terminal)}
            />
          ))}
        </ListGroup>
      )}
      <Field
        label={t(terminals.length > 0 ? 'map.terminal.other' : 'map.terminal.label')}
        hint={terminals.length > 0 ? undefined : t('map.terminal.hint')}
        error={isSubmitted && !name ? t('map.terminal.required') : undefined}
        value={typedName}
        autoFocus={terminals.length === 0}
        autoCapitalize="characters"
        maxLength={MAX_ENTRANCE_LENGTH}
        returnKeyType="done"
        onChangeText={setTypedName}
        onSubmitEditing={selectTypedTerminal}
      />
    </Screen>
  );
}
