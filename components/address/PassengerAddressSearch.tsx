import { useFavorites } from '@/hooks/favorites';
import { useRecentPlaces } from '@/hooks/orders';
import { useNearestPlace } from '@/hooks/places';
import { useUserPosition } from '@/hooks/use-user-position';
import { AddressSearch, type AddressSearchProps } from './AddressSearch';

type PassengerAddressSearchProps = Omit<
  AddressSearchProps,
  'favorites' | 'recents' | 'currentPlace' | 'canSaveFavorite'
>;

/** Address search with the signed-in passenger's position, favorites and recent places. */
export function PassengerAddressSearch({ near, ...props }: PassengerAddressSearchProps) {
  const favorites = useFavorites().data;
  const recents = useRecentPlaces().data;
  const position = useUserPosition();
  const currentPlace = useNearestPlace(position).data;
  const isAddingFavorite = props.target === 'favorite';

  return (
    <AddressSearch
      {...props}
      near={near ?? position}
      favorites={isAddingFavorite ? undefined : favorites}
      recents={recents}
      currentPlace={props.target === 'destination' ? undefined : currentPlace}
      canSaveFavorite={!isAddingFavorite}
    />
  );
}
