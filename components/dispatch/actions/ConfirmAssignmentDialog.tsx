import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Checkbox } from '@/components/core/Checkbox';
import { Dialog } from '@/components/core/Dialog';
import { Column } from '@/components/core/Stack';
import type { DriverCandidate } from '@/domain/contracts/dispatch-order';
import { describeUnmetWishes } from '../order-text';
import type { TripActionProps } from './order-action';

interface ConfirmAssignmentDialogProps extends TripActionProps {
  driver: DriverCandidate;
  isAssigning: boolean;
  onConfirm: (overriddenWishIds: string[]) => void;
}

/** Asked before replacing a driver, and before assigning a car of another class or with missing equipment. */
export function ConfirmAssignmentDialog({
  order,
  trip,
  driver,
  isAssigning,
  onConfirm,
  onClose,
}: ConfirmAssignmentDialogProps) {
  const { t } = useTranslation();
  const [overriddenWishIds, setOverriddenWishIds] = useState<string[]>([]);
  const unmetWishes = describeUnmetWishes(t, order, driver.unmetWishIds);
  const replacedName = trip.driver?.name;

  function setOverridden(wishId: string, isOverridden: boolean) {
    setOverriddenWishIds((ids) => (isOverridden ? [...ids, wishId] : ids.filter((id) => id !== wishId)));
  }

  return (
    <Dialog
      visible
      title={t(replacedName ? 'dispatch.assign.replaceTitle' : 'dispatch.assign.mismatchTitle')}
      message={
        replacedName
          ? t('dispatch.assign.replaceWarning', { name: driver.name, replacedName })
          : `${driver.name}, ${driver.car}`
      }
      confirmLabel={t(replacedName ? 'dispatch.assign.confirmReplace' : 'dispatch.assign.confirm')}
      cancelLabel={t('dispatch.assign.back')}
      loading={isAssigning}
      onConfirm={() => onConfirm(overriddenWishIds)}
      onClose={onClose}
    >
      {!driver.isClassMatch && (
        <Banner
          tone="warning"
          title={t('dispatch.lacks.class', { name: t(`catalog.class.${driver.class}`) })}
          message={t('dispatch.assign.classHint', { name: t(`catalog.class.${order.class}`) })}
        />
      )}
      {unmetWishes.length > 0 && (
        <Column gap="sm">
          <Banner tone="warning" message={t('dispatch.assign.overrideHint')} />
          {unmetWishes.map(({ id, name, text }) => (
            <Checkbox
              key={id}
              label={name}
              description={text}
              checked={overriddenWishIds.includes(id)}
              onChange={(isChecked) => setOverridden(id, isChecked)}
            />
          ))}
        </Column>
      )}
    </Dialog>
  );
}
