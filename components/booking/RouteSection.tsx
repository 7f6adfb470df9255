import { memo, useState } from 'react';
import { AddressField } from '@/components/address/AddressField';
import { AddressSearch } from '@/components/address/AddressSearch';
import { ListGroup } from '@/components/core/ListGroup';
import type { Place } from '@/domain/contracts/place';
import type { SectionProps } from './section-props';

interface RouteSectionProps extends Omit<SectionProps, 'draft'> {
  origin: Place | null;
  destination: Place | null;
  favorites: Place[] | undefined;
  recentPlaces: Place[] | undefined;
  canSaveFavorite: boolean | undefined;
}

export const RouteSection = memo(function RouteSection({
  origin,
  destination,
  onChange,
  getFieldError,
  favorites,
  recentPlaces,
  canSaveFavorite,
}: RouteSectionProps) {
  const [searchTarget, setSearchTarget] = useState<'origin' | 'destination' | null>(null);

  function handleSelect(place: Place) {
    onChange(searchTarget === 'origin' ? { origin: place } : { destination: place });
    setSearchTarget(null);
  }

  return (
    <>
      <ListGroup>
        <AddressField
          target="origin"
          place={origin}
          error={getFieldError('originPlace')}
          onPress={() => setSearchTarget('origin')}
          onChange={(place) => onChange({ origin: place })}
        />
        <AddressField
          target="destination"
          place={destination}
          error={getFieldError('destPlace')}
          onPress={() => setSearchTarget('destination')}
        />
      </ListGroup>
      {searchTarget && (
        <AddressSearch
          isVisible
          target={searchTarget}
          favorites={favorites}
          recents={recentPlaces}
          near={origin}
          canSaveFavorite={canSaveFavorite}
          onSelect={handleSelect}
          onClose={() => setSearchTarget(null)}
        />
      )}
    </>
  );
});
