import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePicker } from '@/components/core/DatePicker';
import { FormSheet } from '@/components/core/FormSheet';
import { routePauseSchema, type RouteRequest } from '@/domain/contracts/regular-routes';
import { addCalendarDays, getMoscowDate, MINUTE_MS } from '@/domain/moscow-time';
import { useSetRoutePause } from '@/hooks/regular-routes';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useNow } from '@/hooks/use-now';
import { showToast } from '@/store/toast';

const SELECTABLE_DAY_COUNT = 180;

export function PauseSheet({ route, onClose }: { route: RouteRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const today = getMoscowDate(useNow(MINUTE_MS));
  const setPause = useSetRoutePause(route.id);
  const [dates, setDates] = useState(
    route.pause ?? { startDate: addCalendarDays(today, 1), endDate: addCalendarDays(today, 7) },
  );
  const form = useFormSubmit(routePauseSchema, dates, async (pause) => {
    await setPause.mutateAsync(pause);
    onClose();
    showToast(t('routes.pause.saved'));
  });

  return (
    <FormSheet
      form={form}
      title={t('routes.pause.title')}
      subtitle={t('routes.pause.hint')}
      submitLabel={t('routes.pause.submit')}
      onClose={onClose}
    >
      <DatePicker
        label={t('routes.pause.startDate')}
        today={today}
        firstDate={dates.startDate < today ? dates.startDate : today}
        dayCount={SELECTABLE_DAY_COUNT}
        value={dates.startDate}
        onChange={(startDate) =>
          setDates({ startDate, endDate: startDate > dates.endDate ? startDate : dates.endDate })
        }
      />
      <DatePicker
        label={t('routes.pause.endDate')}
        today={today}
        firstDate={dates.startDate < today ? today : dates.startDate}
        dayCount={SELECTABLE_DAY_COUNT}
        value={dates.endDate}
        error={form.getFieldError('endDate')}
        onChange={(endDate) => setDates({ ...dates, endDate })}
      />
    </FormSheet>
  );
}
