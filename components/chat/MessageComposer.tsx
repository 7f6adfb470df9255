import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { Field } from '@/components/core/Field';
import { IconButton } from '@/components/core/IconButton';
import { colors, layout, space } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/limits';
import { getChatDraftKey } from '@/store/chat';
import { useTextDraft } from '@/store/text-drafts';

const MIN_INPUT_HEIGHT = 50;
const MAX_INPUT_HEIGHT = 132;

export function MessageComposer({ tripId, onSend }: { tripId: string; onSend: (text: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useTextDraft(getChatDraftKey(tripId));
  const [contentHeight, setContentHeight] = useState(MIN_INPUT_HEIGHT);
  const body = text.trim();
  const isTooLong = body.length > MAX_MESSAGE_LENGTH;
  const canSend = body !== '' && !isTooLong;

  function sendText() {
    if (!canSend) return;
    onSend(body);
    setText(undefined);
  }

  /** On the web, Enter sends and Shift+Enter starts a new line. */
  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    sendText();
  }

  // A phone's multiline input grows by itself; a textarea does not.
  const heightStyle = Platform.OS === 'web' && { height: text ? contentHeight : MIN_INPUT_HEIGHT };
  return (
    <Field
      multiline
      hideLabel
      label={t('chat.message')}
      placeholder={t('chat.message')}
      value={text}
      error={
        isTooLong ? t('chat.tooLong', { length: body.length, maxLength: MAX_MESSAGE_LENGTH }) : undefined
      }
      onChangeText={setText}
      onKeyPress={handleKeyPress}
      onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
      style={styles.field}
      inputStyle={[styles.input, heightStyle]}
      trailing={
        <IconButton
          icon="arrow-up"
          variant="primary"
          color={colors.onCobalt}
          label={t('chat.send')}
          disabled={!canSend}
          onPress={sendText}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: layout.margin, paddingTop: space.sm, paddingBottom: space.md },
  input: {
    minHeight: MIN_INPUT_HEIGHT,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 14,
    paddingBottom: 14,
    paddingRight: space.sm,
    lineHeight: 22,
  },
});
