import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Field } from '@/components/core/Field';
import { FieldError } from '@/components/core/FieldError';
import { FormFooter } from '@/components/core/FormSheet';
import { Screen } from '@/components/core/Screen';
import { Stars } from '@/components/core/Stars';
import { Text } from '@/components/core/Text';
import { colors, space } from '@/constants/theme';
import { feedbackRequestSchema, type FeedbackRequest } from '@/domain/contracts/feedback';
import { MAX_FEEDBACK_COMMENT_LENGTH } from '@/domain/feedback';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useTextDraft } from '@/store/text-drafts';
import { showToast } from '@/store/toast';

/** Indexed by the number of stars. */
const GRADES = ['none', 'terrible', 'poor', 'fair', 'good', 'excellent'] as const;

interface FeedbackFormProps {
  header: ReactNode;
  /** What is being rated, shown above the question. */
  subject: ReactNode;
  question: string;
  hint?: string;
  draftKey: string;
  savedFeedback?: FeedbackRequest | null;
  onSend: (feedback: FeedbackRequest) => Promise<unknown>;
  onSent: () => void;
}

export function FeedbackForm({
  header,
  subject,
  question,
  hint,
  draftKey,
  savedFeedback,
  onSend,
  onSent,
}: FeedbackFormProps) {
  const { t } = useTranslation();
  const [stars, setStars] = useState(savedFeedback?.stars ?? 0);
  const [comment, setComment] = useTextDraft(draftKey, savedFeedback?.comment);
  const form = useFormSubmit(feedbackRequestSchema, { stars, comment }, async (feedback) => {
    await onSend(feedback);
    setComment(undefined);
    showToast(t('profile.feedback.sent'));
    onSent();
  });

  return (
    <Screen
      header={header}
      footer={
        <FormFooter form={form} submitLabel={t(savedFeedback ? 'common.save' : 'profile.feedback.send')} />
      }
    >
      <Card style={styles.card}>
        {subject}
        <Text variant="title" align="center">
          {question}
        </Text>
        <Stars value={stars} onChange={setStars} />
        <Text variant="bodyStrong" color={stars > 0 ? colors.gold : colors.inkMuted}>
          {t(`profile.feedback.grades.${GRADES[stars] ?? 'none'}`)}
        </Text>
      </Card>
      <FieldError message={form.getFieldError('stars') && t('profile.feedback.starsRequired')} />
      <Field
        multiline
        label={t('profile.feedback.comment')}
        placeholder={t('profile.feedback.commentPlaceholder')}
        hint={hint}
        maxLength={MAX_FEEDBACK_COMMENT_LENGTH}
        value={comment}
        error={form.getFieldError('comment')}
        onChangeText={setComment}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xxl },
});
