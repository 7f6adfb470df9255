import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { Field } from '@/components/core/Field';
import { Header } from '@/components/core/Header';
import { IconButton } from '@/components/core/IconButton';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Screen } from '@/components/core/Screen';
import { LoadingList } from '@/components/core/Skeleton';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { useModalFocus } from '@/components/core/use-modal-focus';
import { colors, layout, space } from '@/constants/theme';
import type { Place } from '@/domain/contracts/place';
import type { PlaceSuggestion } from '@/domain/contracts/places';
import type { Coordinates } from '@/domain/geometry';
import { MAX_ADDRESS_LENGTH } from '@/domain/limits';
import { usePlaceSearch } from '@/hooks/places';
import { PlaceRow, type PlaceSource } from './PlaceRow';

const ARROW_OFFSETS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };
const NO_HIGHLIGHT = -1;

export interface KnownPlaces {
  favorites?: readonly Place[];
  recents?: readonly Place[];
  /** The address at the user's position. */
  currentPlace?: Place;
  /** Suggestions near this point come first, and the map opens on it. */
  near?: Coordinates | null;
}

interface SearchStepProps extends KnownPlaces {
  title: string;
  text: string;
  onChangeText: (text: string) => void;
  onChoose: (place: PlaceSuggestion) => void;
  onSaveFavorite?: (place: PlaceSuggestion) => void;
  onOpenMap: () => void;
  onClose: () => void;
}

/** Stays at the top, where the keyboard cannot cover it. */
function SearchHint({ title, message }: { title: string; message: string }) {
  return (
    <Column role="status" gap="xs" style={styles.hint}>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color={colors.inkMuted} align="center">
        {message}
      </Text>
    </Column>
  );
}

export function SearchStep({
  favorites = [],
  recents = [],
  currentPlace,
  text,
  onChoose,
  onSaveFavorite,
  ...props
}: SearchStepProps) {
  const { t } = useTranslation();
  const [highlightedIndex, setHighlightedIndex] = useState(NO_HIGHLIGHT);
  const inputRef = useModalFocus();
  const search = usePlaceSearch(text, props.near);

  const isFavorite = (place: Place) =>
    favorites.some(({ lat, lng }) => lat === place.lat && lng === place.lng);
  const currentPlaces = currentPlace ? [currentPlace] : [];
  const otherRecents = recents.filter((place) => !isFavorite(place));
  const listedPlaces = search.isActive
    ? (search.query.data ?? [])
    : [...currentPlaces, ...favorites, ...otherRecents];

  function changeText(nextText: string) {
    setHighlightedIndex(NO_HIGHLIGHT);
    props.onChangeText(nextText);
  }

  function moveHighlight(event: TextInputKeyPressEvent) {
    const offset = ARROW_OFFSETS[event.nativeEvent.key];
    if (!offset) return;
    event.preventDefault();
    const place = listedPlaces[highlightedIndex + offset];
    if (!place) return;
    setHighlightedIndex(highlightedIndex + offset);
    AccessibilityInfo.announceForAccessibility(place.label);
  }

  async function submitSearch() {
    const highlightedPlace = listedPlaces[highlightedIndex];
    if (highlightedPlace) return onChoose(highlightedPlace);
    if (!search.isActive) return;
    // The list shows the failure, because it observes the same query.
    const [firstPlace] = await search.fetchCurrentSuggestions().catch(() => []);
    if (firstPlace) onChoose(firstPlace);
  }

  function renderSaveButton(place: PlaceSuggestion) {
    if (!onSaveFavorite) return null;
    return isFavorite(place) ? (
      <IconButton
        icon="star-filled"
        variant="plain"
        color={colors.gold}
        label={t('map.isFavorite', { place: place.label })}
        onPress={() => onChoose(place)}
      />
    ) : (
      <IconButton
        icon="star"
        variant="plain"
        color={colors.inkMuted}
        label={t('map.saveFavorite', { place: place.label })}
        onPress={() => onSaveFavorite(place)}
      />
    );
  }

  function renderGroup(source: PlaceSource, places: readonly PlaceSuggestion[]) {
    if (places.length === 0) return null;
    return (
      <ListGroup title={source === 'search' ? undefined : t(`map.groups.${source}`)}>
        {places.map((place, index) => (
          <PlaceRow
            key={index}
            place={place}
            source={source}
            isHighlighted={place === listedPlaces[highlightedIndex]}
            action={source !== 'favorite' && renderSaveButton(place)}
            onPress={() => onChoose(place)}
          />
        ))}
      </ListGroup>
    );
  }

  const header = (
    <>
      <Header title={props.title} onBack={props.onClose} />
      <Field
        label={t('map.searchLabel')}
        hideLabel
        icon="search"
        placeholder={t('map.searchPlaceholder')}
        value={text}
        ref={inputRef}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        blurOnSubmit={false}
        maxLength={MAX_ADDRESS_LENGTH}
        onChangeText={changeText}
        onKeyPress={moveHighlight}
        onSubmitEditing={() => void submitSearch()}
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              color={colors.inkMuted}
              label={t('map.clear')}
              onPress={() => changeText('')}
            />
          )
        }
        style={styles.field}
      />
    </>
  );

  return (
    <Screen header={header} testID="address-search">
      <ListGroup>
        <ListRow icon="map" tone="info" title={t('map.chooseOnMap')} onPress={props.onOpenMap} />
      </ListGroup>
      {search.isActive ? (
        <QueryState query={search.query} skeleton={<LoadingList count={4} height={60} />}>
          {(places) =>
            renderGroup('search', places) ?? (
              <SearchHint title={t('map.noResults.title')} message={t('map.noResults.message')} />
            )
          }
        </QueryState>
      ) : (
        <>
          {renderGroup('current', currentPlaces)}
          {renderGroup('favorite', favorites)}
          {renderGroup('recent', otherRecents)}
          {listedPlaces.length === 0 && (
            <SearchHint title={t('map.noHistory.title')} message={t('map.noHistory.message')} />
          )}
        </>
      )}
      <Text variant="caption" color={colors.inkMuted} align="center">
        {t('map.credit')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, padding: space.xl },
  field: { marginHorizontal: layout.margin, marginBottom: space.sm },
});
