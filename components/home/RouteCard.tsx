import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/address/AddressField';
import { PassengerAddressSearch } from '@/components/address/PassengerAddressSearch';
import type { RouteEnd } from '@/components/address/PlaceDot';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import type { Place } from '@/domain/contracts/place';
import { useOrderDraft } from '@/store/order-draft';
import { FavoriteChips } from './FavoriteChips';

const DIVIDER_INSET = 40;

/** Collects both addresses and opens the order builder as soon as it has them. */
export function RouteCard({ origin, destination }: Record<RouteEnd, Place | null>) {
  const { t } = useTranslation();
  const updateDraft = useOrderDraft((state) => state.updateDraft);
  const [searchTarget, setSearchTarget] = useState<RouteEnd | null>(null);

  function updateRoute(changes: Partial<Record<RouteEnd, Place>>) {
    const route = { origin, destination, ...changes };
    updateDraft(route);
    setSearchTarget(route.origin ? null : 'origin');
    if (route.origin && route.destination) router.navigate('/order/new');
  }

  return (
    <>
      <Card padded={false}>
        <AddressField
          target="origin"
          place={origin}
          onPress={() => setSearchTarget('origin')}
          onChange={(place) => updateDraft({ origin: place })}
        />
        <Divider inset={DIVIDER_INSET} />
        <AddressField
          target="destination"
          place={destination}
          onPress={() => setSearchTarget('destination')}
        />
      </Card>
      {origin && destination && <Button label={t('home.continueOrder')} onPress={() => updateRoute({})} />}
      <FavoriteChips onSelect={(place) => updateRoute({ destination: place })} />
      {searchTarget && (
        <PassengerAddressSearch
          isVisible
          target={searchTarget}
          near={origin}
          onSelect={(place) => updateRoute({ [searchTarget]: place })}
          onClose={() => setSearchTarget(null)}
        />
      )}
    </>
  );
}
