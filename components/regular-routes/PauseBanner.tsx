import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import type { RouteRequest } from '@/domain/contracts/regular-routes';
import { useSetRoutePause } from '@/hooks/regular-routes';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/store/toast';

export function PauseBanner({ route: { id, state, pause } }: { route: RouteRequest }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getErrorText } = useErrorText();
  const setPause = useSetRoutePause(id);
  if (state !== 'active' || !pause) return null;

  function resumeRoute() {
    setPause.mutate(null, {
      onSuccess: () => showToast(t('routes.detail.resumed')),
      onError: (error) => showToast(getErrorText(error), 'danger'),
    });
  }

  return (
    <Banner
      tone="warning"
      icon="pause"
      message={t('routes.detail.paused', {
        startDate: formatDate(pause.startDate),
        endDate: formatDate(pause.endDate),
      })}
      action={{ label: t('routes.detail.resume'), loading: setPause.isPending, onPress: resumeRoute }}
    />
  );
}
