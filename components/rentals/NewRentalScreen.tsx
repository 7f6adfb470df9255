import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { DatePicker } from '@/components/core/DatePicker';
import { Field } from '@/components/core/Field';
import { FormFooter } from '@/components/core/FormSheet';
import { Header, navigateBack } from '@/components/core/Header';
import { Screen } from '@/components/core/Screen';
import { Section } from '@/components/core/Section';
import { Stepper } from '@/components/core/Stepper';
import { newRentalRequestSchema, type NewRentalRequest } from '@/domain/contracts/rentals';
import { addCalendarDays, getMoscowDate, MINUTE_MS } from '@/domain/moscow-time';
import { MAX_RENTAL_MONTHS, MAX_RENTAL_TEXT_LENGTH } from '@/domain/rental';
import { useCreateRental } from '@/hooks/rentals';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useNow } from '@/hooks/use-now';
import { useTextDraft } from '@/store/text-drafts';
import { showToast } from '@/store/toast';
import { RentalClassGrid } from './RentalClassGrid';

const SELECTABLE_DAY_COUNT = 366;

export function NewRentalScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const createRental = useCreateRental();
  const today = getMoscowDate(useNow(MINUTE_MS));
  const [serviceClass, setServiceClass] = useState<NewRentalRequest['class']>('comfort_plus');
  const [startDate, setStartDate] = useState(addCalendarDays(today, 1));
  const [months, setMonths] = useState(1);
  const [comment, setComment] = useTextDraft('rental-comment');
  const getIdempotencyKey = useIdempotencyKey();
  const endDate = lightFormat(addMonths(parseISO(startDate), months), 'yyyy-MM-dd');

  const values = { class: serviceClass, startDate, months, comment };
  const form = useFormSubmit(newRentalRequestSchema, values, async (request) => {
    await createRental.mutateAsync({ ...request, idempotencyKey: getIdempotencyKey(request) });
    setComment(undefined);
    showToast(t('profile.rentals.sent'));
    navigateBack('/rentals');
  });

  return (
    <Screen
      header={<Header title={t('profile.rentals.newTitle')} backTo="/rentals" />}
      footer={<FormFooter form={form} submitLabel={t('profile.rentals.send')} />}
    >
      <Section title={t('profile.rentals.class')}>
        <RentalClassGrid value={serviceClass} onChange={setServiceClass} />
      </Section>
      <Section title={t('profile.rentals.period')}>
        <Card>
          <DatePicker
            label={t('profile.rentals.startDate')}
            today={today}
            dayCount={SELECTABLE_DAY_COUNT}
            value={startDate}
            error={form.getFieldError('startDate')}
            onChange={setStartDate}
          />
          <Stepper
            label={t('profile.rentals.months')}
            description={t('profile.rentals.endDate', { date: formatDate(endDate) })}
            min={1}
            max={MAX_RENTAL_MONTHS}
            value={months}
            onChange={setMonths}
          />
        </Card>
      </Section>
      <Field
        multiline
        label={t('profile.rentals.comment')}
        placeholder={t('profile.rentals.commentPlaceholder')}
        hint={t('profile.rentals.commentHint')}
        maxLength={MAX_RENTAL_TEXT_LENGTH}
        value={comment}
        error={form.getFieldError('comment')}
        onChangeText={setComment}
      />
    </Screen>
  );
}
