import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Field } from '@/components/core/Field';
import { Section } from '@/components/core/Section';
import { Stepper } from '@/components/core/Stepper';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { MAX_CAR_COUNT } from '@/domain/order-state';
import { getTransferKind } from '@/lib/order-request';
import { RiderFields } from './RiderFields';
import type { SectionProps } from './section-props';

export function DetailsSection({ draft, onChange, getFieldError }: SectionProps) {
  const { t } = useTranslation();
  const isDelivery = draft.serviceClass === 'delivery';
  return (
    <Section title={t('booking.details.title')}>
      <Card>
        <Stepper
          label={t('booking.details.carCount')}
          description={t('booking.details.carCountHint', { max: MAX_CAR_COUNT })}
          value={draft.carCount}
          min={1}
          max={MAX_CAR_COUNT}
          onChange={(carCount) => onChange({ carCount })}
          error={getFieldError('carCount')}
        />
        <Divider />
        {/* A transfer asks for its rider beside the flight or train number. */}
        {!isDelivery && !getTransferKind(draft) && (
          <>
            <RiderFields
              value={draft.rider}
              onChange={(rider) => onChange({ rider })}
              getFieldError={getFieldError}
            />
            <Divider />
          </>
        )}
        <Field
          multiline
          label={t('booking.details.note')}
          placeholder={t(
            isDelivery ? 'booking.details.deliveryNotePlaceholder' : 'booking.details.notePlaceholder',
          )}
          maxLength={MAX_NOTE_LENGTH}
          value={draft.note}
          onChangeText={(note) => onChange({ note })}
          error={getFieldError('note')}
        />
      </Card>
    </Section>
  );
}
