import { PassengerAddressSearch } from './PassengerAddressSearch';

export function AddFavoriteFlow({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  return (
    <PassengerAddressSearch isVisible={isVisible} target="favorite" onSelect={onClose} onClose={onClose} />
  );
}
