import { useTranslation } from 'react-i18next';
import { Header, navigateBack } from '@/components/core/Header';
import { Logo } from '@/components/core/Logo';
import { useSendAppFeedback } from '@/hooks/feedback';
import { FeedbackForm } from './FeedbackForm';

export function AppFeedbackScreen() {
  const { t } = useTranslation();
  const sendFeedback = useSendAppFeedback();
  return (
    <FeedbackForm
      header={<Header title={t('profile.feedback.appTitle')} backTo="/profile" />}
      subject={<Logo size={64} />}
      question={t('profile.feedback.appQuestion')}
      draftKey="app-feedback"
      onSend={sendFeedback.mutateAsync}
      onSent={() => navigateBack('/profile')}
    />
  );
}
