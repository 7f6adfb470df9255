import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import { FormSheet } from '@/components/core/FormSheet';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { handoverRequestSchema, type DriverTrip } from '@/domain/contracts/driver';
import { findWish } from '@/domain/wishes';
import { enqueueTripAction } from '@/hooks/driver';
import { useFormSubmit } from '@/hooks/use-form-submit';
import type { HandoverReport } from '@/lib/trip-actions';

function HandoverReportSheet({ trip, onClose }: { trip: DriverTrip; onClose: () => void }) {
  const { t } = useTranslation();
  const wish = findWish(trip.order.wishes, 'nanny');
  const guardianName = wish?.guardianName;
  // Starts empty, so that a double tap on the button below this sheet cannot confirm a handover.
  const [recipientName, setRecipientName] = useState('');

  async function submitReport(report: HandoverReport) {
    enqueueTripAction(trip, { kind: 'handover', report });
    onClose();
  }
  const form = useFormSubmit(handoverRequestSchema, { outcome: 'handed_over', recipientName }, submitReport);

  return (
    <FormSheet
      form={form}
      title={t('driver.handover.title')}
      subtitle={wish?.children?.map(({ name }) => name).join(', ')}
      submitLabel={t('driver.handover.confirm')}
      onClose={onClose}
    >
      {guardianName ? (
        <ListGroup>
          <ListRow
            icon="person"
            title={guardianName}
            subtitle={t('driver.handover.expected')}
            selected={recipientName === guardianName}
            onPress={() => setRecipientName(guardianName)}
          />
        </ListGroup>
      ) : null}
      <Field
        label={t('driver.handover.recipient')}
        hint={t('driver.handover.recipientHint')}
        error={form.getFieldError('recipientName')}
        autoCapitalize="words"
        value={recipientName}
        onChangeText={setRecipientName}
        onSubmitEditing={form.submit}
      />
      {trip.handover === null && (
        <Button
          label={t('driver.handover.nobodyCame')}
          icon="warning"
          variant="danger"
          onPress={() => void submitReport({ outcome: 'nobody_came' })}
        />
      )}
    </FormSheet>
  );
}

export function HandoverButton({ trip }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('driver.handover.action')} icon="people" onPress={() => setIsOpen(true)} />
      {isOpen && <HandoverReportSheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
}
