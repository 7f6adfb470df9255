import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { Row } from '@/components/core/Stack';
import { TRIP_STATES, type TripState } from '@/domain/enums';
import { STATUS_APPEARANCES } from './status-appearance';

/** How many cars of a multi-car order are in each state. */
export function CarStateCounts({ trips }: { trips: readonly { state: TripState }[] }) {
  const { t } = useTranslation();
  const stateCounts = TRIP_STATES.map((state) => ({
    state,
    carCount: trips.filter((trip) => trip.state === state).length,
  })).filter(({ carCount }) => carCount > 0);

  return (
    <Row gap="xs" wrap>
      {stateCounts.map(({ state, carCount }) => (
        <Badge
          key={state}
          dot
          tone={STATUS_APPEARANCES[state].tone}
          label={t(`tracking.carStates.${state}`, { carCount })}
        />
      ))}
    </Row>
  );
}
