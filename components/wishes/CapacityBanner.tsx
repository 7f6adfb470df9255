import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import type { WishRequest } from '@/domain/contracts/wish';
import type { ServiceClass } from '@/domain/enums';
import { CLASS_CAPACITIES, findCapacityOverflow } from '@/domain/service-classes';

interface CapacityBannerProps {
  serviceClass: ServiceClass;
  wishes: readonly WishRequest[];
  /** Omitted when the class is fixed, as in an existing order. */
  onChooseMinivan?: () => void;
}

/** Renders nothing while the class has room for `wishes`. */
export function CapacityBanner({ serviceClass, wishes, onChooseMinivan }: CapacityBannerProps) {
  const { t } = useTranslation();
  const overflow = findCapacityOverflow(serviceClass, wishes);
  if (!overflow) return null;

  return (
    <Banner
      tone="warning"
      title={t(`wishes.capacity.${overflow}`, {
        className: t(`catalog.class.${serviceClass}`),
        max: CLASS_CAPACITIES[serviceClass][overflow],
      })}
      message={t(onChooseMinivan ? 'wishes.capacity.minivanFits' : 'wishes.capacity.dispatchChecks')}
      action={onChooseMinivan && { label: t('wishes.capacity.chooseMinivan'), onPress: onChooseMinivan }}
    />
  );
}
