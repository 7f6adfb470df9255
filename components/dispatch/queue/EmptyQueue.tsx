import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/core/EmptyState';
import { QueryState } from '@/components/core/QueryState';
import { useHasAnyOrder } from '@/hooks/dispatch-orders';
import { FirstDayGuide } from './FirstDayGuide';
import type { QueueView } from './queue-views';

const ICONS = {
  open: 'moon',
  unassigned: 'checkmark-done',
  custom: 'checkmark-done',
  search: 'search',
  state: 'list',
} as const;

function QueuePlaceholder({ name }: { name: keyof typeof ICONS }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[name]}
      title={t(`dispatch.queue.empty.${name}.title`)}
      message={t(`dispatch.queue.empty.${name}.message`)}
    />
  );
}

function NoOpenOrders() {
  const query = useHasAnyOrder();
  return (
    <QueryState query={query}>
      {(hasAnyOrder) => (hasAnyOrder ? <QueuePlaceholder name="open" /> : <FirstDayGuide />)}
    </QueryState>
  );
}

export function EmptyQueue({ view }: { view: QueueView | 'search' }) {
  if (view === 'open') return <NoOpenOrders />;
  return (
    <QueuePlaceholder
      name={view === 'search' || view === 'unassigned' || view === 'custom' ? view : 'state'}
    />
  );
}
