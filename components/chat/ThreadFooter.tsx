import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/core/Banner';
import { layout, space } from '@/constants/theme';
import type { Role } from '@/domain/enums';
import { isBeforeBoarding } from '@/domain/trip-state';
import { useChat } from '@/hooks/messages';
import { getChatDraftKey } from '@/store/chat';
import { useHasTextDraft } from '@/store/text-drafts';
import { MessageComposer } from './MessageComposer';
import { QuickReplies } from './QuickReplies';

interface ThreadFooterProps {
  tripId: string;
  role: Role;
  onSend: (text: string) => void;
}

export function ThreadFooter({ tripId, role, onSend }: ThreadFooterProps) {
  const { t } = useTranslation();
  // Unknown while offline, which must not prevent writing.
  const { data: chat } = useChat(tripId);
  const hasDraft = useHasTextDraft(getChatDraftKey(tripId));
  if (chat?.isOpen === false) {
    return <Banner tone="neutral" icon="lock-closed" message={t('chat.closed')} style={styles.banner} />;
  }

  const isPickupAhead = !chat || isBeforeBoarding(chat.tripState);
  return (
    <>
      {role !== 'dispatcher' && isPickupAhead && !hasDraft && <QuickReplies role={role} onSend={onSend} />}
      <MessageComposer tripId={tripId} onSend={onSend} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: layout.margin, marginVertical: space.md },
});
