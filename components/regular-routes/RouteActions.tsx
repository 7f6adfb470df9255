import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { Column } from '@/components/core/Stack';
import type { RouteRequest } from '@/domain/contracts/regular-routes';
import { useEndRoute } from '@/hooks/regular-routes';
import { PauseSheet } from './PauseSheet';

/** Pausing and ending, for the passenger or for a dispatcher acting on a call. */
export function RouteActions({ route }: { route: RouteRequest }) {
  const { t } = useTranslation();
  const endRoute = useEndRoute(route.id);
  const [openModal, setOpenModal] = useState<'pause' | 'end' | null>(null);
  const closeModal = () => setOpenModal(null);
  const isActive = route.state === 'active';
  if (!isActive && route.state !== 'new') return null;
  const endLabel = t(isActive ? 'routes.detail.end' : 'routes.detail.withdraw');

  return (
    <Column>
      {isActive && (
        <Button
          variant="secondary"
          icon="pause"
          label={t('routes.pause.submit')}
          onPress={() => setOpenModal('pause')}
        />
      )}
      <Button variant="danger" label={endLabel} onPress={() => setOpenModal('end')} />
      {openModal === 'pause' && <PauseSheet route={route} onClose={closeModal} />}
      {openModal === 'end' && (
        <ConfirmDialog
          destructive
          title={t(isActive ? 'routes.detail.endTitle' : 'routes.detail.withdrawTitle')}
          message={isActive ? t('routes.detail.endMessage') : undefined}
          confirmLabel={endLabel}
          onConfirm={endRoute.mutateAsync}
          onClose={closeModal}
        />
      )}
    </Column>
  );
}
