import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { QueryState } from '@/components/core/QueryState';
import { Sheet } from '@/components/core/Sheet';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, layout, radii, space } from '@/constants/theme';
import { useCodeRequest } from '@/store/code-request';
import { showToast } from '@/store/toast';
import { useDevState } from './dev-state';
import { usePanelText } from './panel-text';
import { PanelContent } from './PanelContent';

// The panel is mounted outside the router, which holds the app's safe area provider.
const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

export function DevPanel() {
  const text = usePanelText();
  const [isOpen, setIsOpen] = useState(false);
  const { codeRequest } = useCodeRequest();
  const devState = useDevState(isOpen || codeRequest !== null);
  const codeText = devState.data?.messages.find(({ phone }) => phone === codeRequest?.phone)?.text;
  const closePanel = () => setIsOpen(false);

  // Shows the sign-in SMS as a phone would.
  useEffect(() => {
    if (codeText) showToast(`SMS: ${codeText}`, 'info', () => setIsOpen(true));
  }, [codeText]);

  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Touchable
        aria-label={text.title}
        hitSlop={space.md}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text variant="label" color={colors.onGold} align="center">
          {'D\nE\nV'}
        </Text>
      </Touchable>
      <Sheet visible={isOpen} title={text.title} subtitle={text.subtitle} onClose={closePanel}>
        <QueryState query={devState}>
          {(state) => <PanelContent state={state} onClose={closePanel} />}
        </QueryState>
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  // As wide as a screen's margin, so that it covers no content.
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: layout.margin,
    paddingVertical: space.sm,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.gold,
  },
});
