import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalLayer } from '@/components/core/ModalLayer';
import type { Place } from '@/domain/contracts/place';
import type { PlaceSuggestion } from '@/domain/contracts/places';
import { playSelectionHaptic } from '@/lib/haptics';
import { PinStep } from './PinStep';
import { getRefinementStep, toPlace } from './place-refinement';
import type { RouteEnd } from './PlaceDot';
import { SaveFavoriteSheet } from './SaveFavoriteSheet';
import { SearchStep, type KnownPlaces } from './SearchStep';
import { TerminalStep } from './TerminalStep';

export interface AddressSearchProps extends KnownPlaces {
  isVisible: boolean;
  /** With `favorite`, the chosen place is named and saved before `onSelect` is called. */
  target: RouteEnd | 'favorite';
  title?: string;
  /** Offers to save a place to the signed-in passenger's favorites. */
  canSaveFavorite?: boolean;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

type Intent = 'select' | 'save';

interface Refinement {
  /** Null when the point is chosen on the map with no suggestion. */
  suggestion: PlaceSuggestion | null;
  intent: Intent;
}

function AddressSearchModal({
  target,
  title,
  canSaveFavorite,
  onSelect,
  onClose,
  ...knownPlaces
}: Omit<AddressSearchProps, 'isVisible'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refinement, setRefinement] = useState<Refinement | null>(null);
  const [placeToSave, setPlaceToSave] = useState<Place | null>(null);
  const heading = title ?? t(`map.prompt.${target}`);
  const mainIntent: Intent = target === 'favorite' ? 'save' : 'select';
  const showSearch = () => setRefinement(null);

  function acceptPlace(place: Place, intent: Intent) {
    playSelectionHaptic();
    if (intent === 'save') setPlaceToSave(toPlace(place));
    else onSelect(toPlace(place));
  }

  function chooseSuggestion(suggestion: PlaceSuggestion, intent: Intent) {
    if (getRefinementStep(suggestion)) setRefinement({ suggestion, intent });
    else acceptPlace(suggestion, intent);
  }

  function renderRefinement({ suggestion, intent }: Refinement) {
    const stepProps = { onSelect: (place: Place) => acceptPlace(place, intent), onBack: showSearch };
    if (suggestion && getRefinementStep(suggestion) === 'terminal')
      return <TerminalStep airport={suggestion} {...stepProps} />;
    return (
      <PinStep
        area={suggestion}
        near={knownPlaces.near}
        isDestination={target === 'destination'}
        {...stepProps}
      />
    );
  }

  return (
    <ModalLayer label={heading} onClose={refinement ? showSearch : onClose}>
      {refinement ? (
        renderRefinement(refinement)
      ) : (
        <SearchStep
          {...knownPlaces}
          title={heading}
          text={text}
          onChangeText={setText}
          onChoose={(suggestion) => chooseSuggestion(suggestion, mainIntent)}
          onSaveFavorite={canSaveFavorite ? (suggestion) => chooseSuggestion(suggestion, 'save') : undefined}
          onOpenMap={() => setRefinement({ suggestion: null, intent: mainIntent })}
          onClose={onClose}
        />
      )}
      {placeToSave && (
        <SaveFavoriteSheet
          place={placeToSave}
          onSaved={target === 'favorite' ? () => onSelect(placeToSave) : showSearch}
          onClose={() => setPlaceToSave(null)}
        />
      )}
    </ModalLayer>
  );
}

/** A full-screen modal that returns an exact place. Each opening starts with an empty query. */
export function AddressSearch({ isVisible, ...props }: AddressSearchProps) {
  return isVisible ? <AddressSearchModal key={props.target} {...props} /> : null;
}
