import { useState } from 'react';
import { AddressField } from '@/components/address/AddressField';
import { AddressSearch } from '@/components/address/AddressSearch';
import { ListGroup } from '@/components/core/ListGroup';
import type { Place } from '@/domain/contracts/place';
import type { SectionProps } from './section-props';

interface RouteSectionProps extends SectionProps {
  favorites: Place[] | undefined;
  recentPlaces: Place[] | undefined;
  canSaveFavorite: boolean | undefined;
}

export function RouteSection({
  draft,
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
          place={draft.origin}
          error={getFieldError('originPlace')}
          onPress={() => setSearchTarget('origin')}
          onChange={(origin) => onChange({ origin })}
        />
        <AddressField
          target="destination"
          place={draft.destination}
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
          near={draft.origin}
          canSaveFavorite={canSaveFavorite}
          onSelect={handleSelect}
          onClose={() => setSearchTarget(null)}
        />
      )}
    </>
  );
}
