import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/theme';
import { Glow } from './Glow';
import { KeyboardAvoidingView } from './keyboard-avoidance';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface ScreenProps extends ScreenBodyProps {
  /** Edges to keep clear of system bars. A screen above a tab bar passes `['top']`. */
  edges?: readonly ('top' | 'bottom')[];
  testID?: string;
}

export function Screen({ edges = ['top', 'bottom'], testID, ...bodyProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // The keyboard covers the bottom inset, so the inset is subtracted from the keyboard's height.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.screen}
      testID={testID}
    >
      <Glow />
      <View style={[styles.fill, safeArea]}>
        <ScreenBody {...bodyProps} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
});
