import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, layout, space, tones } from '@/constants/theme';
import { useCallPhone, useSupportPhone } from '@/hooks/use-call-phone';
import { useSession } from '@/store/session';

export function OfflineBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const supportPhone = useSupportPhone();
  const callPhone = useCallPhone();
  const isDispatcher = useSession((session) => session.profile?.role === 'dispatcher');
  const message = t(isDispatcher ? 'common.offlineConsole' : 'common.offline');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="status" testID="offline-banner" style={[styles.banner, { paddingTop: insets.top }]}>
      <Row style={styles.content}>
        <Icon name="cloud-offline" color={colors.amber} />
        <Text
          variant="captionStrong"
          color={colors.amber}
          style={isDispatcher ? styles.centeredMessage : styles.message}
        >
          {message}
        </Text>
        {supportPhone && !isDispatcher ? (
          <IconButton
            icon="call"
            label={t('common.callDispatcher')}
            onPress={() => void callPhone(supportPhone)}
          />
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderBottomWidth: 1, borderBottomColor: tones.warning.line, backgroundColor: colors.sheet },
  content: {
    width: '100%',
    maxWidth: layout.columnWidth,
    minHeight: layout.controlHeight,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: layout.margin,
    paddingVertical: space.xs,
  },
  message: { flex: 1 },
  centeredMessage: { flexShrink: 1 },
});
