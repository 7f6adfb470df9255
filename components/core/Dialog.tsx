import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Column } from './Stack';
import { Text } from './Text';

const DIALOG_WIDTH = 400;

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  destructive,
  loading,
  error,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  if (!visible) return null;

  return (
    <Overlay label={title} placement="center" maxWidth={DIALOG_WIDTH} onClose={onClose}>
      <ScrollArea contentStyle={styles.content}>
        <Column gap="sm">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color={colors.inkSecondary}>{message}</Text> : null}
        </Column>
        {children}
        {error ? <Banner tone="danger" message={error} /> : null}
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('kit.cancel')} variant="secondary" onPress={onClose} />
        </Column>
      </ScrollArea>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.xxl, gap: space.xl },
});
