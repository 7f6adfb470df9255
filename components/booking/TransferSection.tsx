import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { Chip } from '@/components/core/Chip';
import { Field } from '@/components/core/Field';
import { Section } from '@/components/core/Section';
import { Row } from '@/components/core/Stack';
import type { WishCode } from '@/domain/enums';
import { MAX_TRANSFER_NUMBER_LENGTH } from '@/domain/limits';
import { findWish } from '@/domain/wishes';
import { getTransferKind } from '@/lib/order-request';
import { RiderFields } from './RiderFields';
import type { SectionProps } from './section-props';

const TRANSFER_WISH_CODES = ['sign_meet', 'luggage'] as const;

/** Renders nothing unless the pickup is at an airport or a railway station. */
export function TransferSection({
  draft,
  onChange,
  getFieldError,
  onAddWish,
}: SectionProps & { onAddWish: (code: WishCode) => void }) {
  const { t } = useTranslation();
  const kind = getTransferKind(draft);
  if (!kind) return null;

  const suggestedCodes = TRANSFER_WISH_CODES.filter((code) => !findWish(draft.wishes, code));
  return (
    <Section title={t(`booking.transfer.${kind}.title`)}>
      <Card>
        <Field
          icon={kind === 'flight' ? 'airplane' : 'train'}
          label={t(`booking.transfer.${kind}.number`)}
          placeholder={t(`booking.transfer.${kind}.example`)}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_TRANSFER_NUMBER_LENGTH}
          value={draft.transferNumber}
          onChangeText={(transferNumber) => onChange({ transferNumber })}
          error={getFieldError('transferNumber')}
        />
        <RiderFields
          value={draft.rider}
          onChange={(rider) => onChange({ rider })}
          getFieldError={getFieldError}
        />
        {suggestedCodes.length > 0 && (
          <Row gap="sm" wrap>
            {suggestedCodes.map((code) => (
              <Chip key={code} icon="add" label={t(`catalog.wish.${code}`)} onPress={() => onAddWish(code)} />
            ))}
          </Row>
        )}
      </Card>
    </Section>
  );
}
