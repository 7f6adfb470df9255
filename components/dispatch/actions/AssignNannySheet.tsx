import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Sheet } from '@/components/core/Sheet';
import type { NannyCandidate } from '@/domain/contracts/dispatch-order';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useNannyCandidates } from '@/hooks/dispatch-orders';
import { useErrorText } from '@/hooks/use-error-text';
import { formatPhone } from '@/lib/phone-text';
import { showToast } from '@/store/toast';
import { describeTrip } from '../order-text';
import type { TripActionProps } from './order-action';
import { useBookingText } from './use-booking-text';

export function AssignNannySheet({ order, trip, onClose }: TripActionProps) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const getBookingText = useBookingText();
  const { assignNanny } = useDispatchActions();
  const candidates = useNannyCandidates(trip.id);
  const assignment = useMutation({
    mutationFn: (nanny: NannyCandidate) => assignNanny(trip.id, { nannyId: nanny.id }),
    onSuccess: (_order, nanny) => {
      onClose();
      showToast(t('dispatch.nanny.done', { name: nanny.name }));
    },
  });

  function renderNannies(nannies: NannyCandidate[]) {
    if (nannies.length === 0)
      return (
        <EmptyState
          icon="people"
          title={t('dispatch.nanny.emptyTitle')}
          message={t('dispatch.nanny.emptyMessage')}
        />
      );
    return (
      <ListGroup>
        {nannies.map((nanny) => (
          <ListRow
            key={nanny.id}
            title={nanny.name}
            subtitle={nanny.conflict ? getBookingText(nanny.conflict) : formatPhone(nanny.phone)}
            actions={
              <Button
                size="small"
                variant="secondary"
                label={t('dispatch.assign.select')}
                accessibilityLabel={t('dispatch.assign.selectLabel', { name: nanny.name })}
                disabled={nanny.conflict !== null}
                loading={assignment.isPending && assignment.variables.id === nanny.id}
                onPress={() => assignment.mutate(nanny)}
              />
            }
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Sheet
      visible
      title={t(trip.nanny ? 'dispatch.trip.replaceNanny' : 'dispatch.trip.assignNanny')}
      subtitle={describeTrip(t, order, trip)}
      footer={assignment.error && <Banner tone="danger" message={getErrorText(assignment.error)} />}
      onClose={onClose}
    >
      <QueryState query={candidates}>
        {(nannies) => renderNannies(nannies.filter((nanny) => nanny.id !== trip.nanny?.id))}
      </QueryState>
    </Sheet>
  );
}
