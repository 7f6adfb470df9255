import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/core/Field';
import { IconButton } from '@/components/core/IconButton';
import { MAX_SEARCH_LENGTH } from '@/domain/limits';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const SEARCH_DELAY_MS = 250;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchField({ onSearch, ...fieldProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  useEffect(() => onSearch(searchText), [onSearch, searchText]);

  return (
    <Field
      {...fieldProps}
      hideLabel
      icon="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      value={text}
      trailing={
        text !== '' && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('dispatch.queue.clearSearch')}
            onPress={() => setText('')}
          />
        )
      }
      onChangeText={setText}
    />
  );
}
