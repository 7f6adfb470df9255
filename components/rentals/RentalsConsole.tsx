import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { Tabs } from '@/components/core/Tabs';
import { ConsolePage } from '@/components/dispatch/ConsolePage';
import { SplitCard } from '@/components/dispatch/SplitCard';
import { ContactRow } from '@/components/support/ContactRow';
import type { RentalRequest } from '@/domain/contracts/rentals';
import { RENTAL_REQUEST_STATES, type RentalRequestState } from '@/domain/enums';
import { canChangeRentalState } from '@/domain/rental';
import { useRentalCounts, useRentalsByState } from '@/hooks/rentals';
import { RentalStateSheet, type RentalTransition } from './RentalStateSheet';
import { RentalSummary } from './RentalSummary';

const TARGET_STATES = ['contacted', 'closed'] as const;

interface RequestCardProps {
  rental: RentalRequest;
  onTransition: (transition: RentalTransition) => void;
}

const RequestCard = memo(function RequestCard({ rental, onTransition }: RequestCardProps) {
  const { t } = useTranslation();
  const nextStates = TARGET_STATES.filter((state) => canChangeRentalState(rental.state, state));
  return (
    <SplitCard
      aside={
        <>
          <ContactRow
            caption={t('companies.passenger')}
            name={rental.passengerName}
            phone={rental.passengerPhone}
          />
          {nextStates.map((state) => (
            <Button
              key={state}
              size="small"
              variant={state === 'contacted' ? 'primary' : 'secondary'}
              label={t(`companies.rentals.actions.${state}`)}
              onPress={() => onTransition({ rental, state })}
            />
          ))}
        </>
      }
    >
      <RentalSummary rental={rental} />
    </SplitCard>
  );
});

export function RentalsConsole() {
  const { t } = useTranslation();
  const [state, setState] = useState<RentalRequestState>('new');
  const [transition, setTransition] = useState<RentalTransition | null>(null);
  const rentalsQuery = useRentalsByState(state);
  const counts = useRentalCounts();
  const tabs = RENTAL_REQUEST_STATES.map((value) => ({
    value,
    label: t(`companies.rentals.tabs.${value}`),
    count: value === 'closed' ? undefined : counts?.[value],
  }));

  return (
    <ConsolePage title={t('companies.rentals.title')} scroll={false} padded={false}>
      <PagedList
        query={rentalsQuery}
        getKey={(rental) => rental.id}
        renderItem={(rental) => <RequestCard rental={rental} onTransition={setTransition} />}
        header={
          <Tabs label={t('companies.rentals.title')} value={state} options={tabs} onChange={setState} />
        }
        empty={
          <EmptyState
            icon="key"
            title={t(`companies.rentals.empty.${state}`)}
            message={t('companies.rentals.emptyMessage')}
          />
        }
      />
      {transition && <RentalStateSheet {...transition} onClose={() => setTransition(null)} />}
    </ConsolePage>
  );
}
