import { MAX_PLACE_QUERY_LENGTH, type Place } from '@taktline/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  Screen,
  SectionHeader,
  Skeleton,
  TextField,
  type IconComponent,
  type LabeledAction,
} from '../../../components/ui';
import { PlaceList } from '../components/PlaceList';

interface SuggestionSection {
  title: string;
  icon: IconComponent;
  places: Place[];
  labels?: string[];
  action?: LabeledAction;
}

interface PlaceSearchViewProps {
  target: 'from' | 'to' | 'stop';
  text: string;
  /** Null while `text` is too short to search for. */
  search: { places: Place[] | undefined; errorCode: string | null } | null;
  suggestionSections: SuggestionSection[];
  onChangeText(text: string): void;
  onSubmit(): void;
  onSelectPlace(place: Place): void;
  onSelectCurrentLocation(): void;
  onRetry(): void;
  onBack(): void;
}

function Suggestions({
  target,
  suggestionSections,
  onSelectPlace,
  onSelectCurrentLocation,
}: PlaceSearchViewProps) {
  const { t } = useTranslation();
  return (
    <>
      {target !== 'stop' && (
        <Card isList>
          <ListRow
            icon={LocateFixed}
            color="primary"
            title={t('transit.currentLocation')}
            onPress={onSelectCurrentLocation}
          />
        </Card>
      )}
      {suggestionSections
        .filter(({ places }) => places.length > 0)
        .map(({ title, action, ...listProps }) => (
          <Fragment key={title}>
            <SectionHeader title={title} action={action} />
            <PlaceList {...listProps} onSelect={onSelectPlace} />
          </Fragment>
        ))}
    </>
  );
}

function SearchContent(props: PlaceSearchViewProps) {
  const { t } = useTranslation();
  const { target, text, search, suggestionSections, onSelectPlace, onRetry } =
    props;
  const scope = target === 'stop' ? 'stop' : 'place';
  if (!search) {
    return (
      <>
        <Suggestions {...props} />
        {suggestionSections.every(({ places }) => places.length === 0) && (
          <EmptyState
            icon={Search}
            title={t(`placeSearch.prompts.${target}`)}
            message={t(`placeSearch.hints.${scope}`)}
          />
        )}
      </>
    );
  }
  if (search.places?.length) {
    return <PlaceList places={search.places} onSelect={onSelectPlace} />;
  }
  if (search.errorCode) {
    return (
      <>
        <ErrorState errorCode={search.errorCode} onRetry={onRetry} />
        <Suggestions {...props} />
      </>
    );
  }
  return search.places ? (
    <EmptyState
      icon={SearchX}
      title={t('placeSearch.noMatch', { text: text.trim() })}
      message={t('placeSearch.noMatchHint')}
    />
  ) : (
    <Skeleton cardCount={1} lineCount={6} />
  );
}

export function PlaceSearchView(props: PlaceSearchViewProps) {
  const { t } = useTranslation();
  const { target, text, onChangeText, onSubmit, onBack } = props;
  const fieldLabel = t(
    target === 'stop' ? 'placeSearch.fields.stop' : 'placeSearch.fields.place',
  );
  return (
    <Screen
      title={t(`placeSearch.titles.${target}`)}
      onBack={onBack}
      header={
        <TextField
          label={fieldLabel}
          isLabelHidden
          placeholder={fieldLabel}
          icon={Search}
          value={text}
          maxLength={MAX_PLACE_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          trailing={
            text !== '' && (
              <IconButton
                icon={X}
                color="textSecondary"
                label={t('placeSearch.clearText')}
                onPress={() => onChangeText('')}
              />
            )
          }
        />
      }
    >
      <SearchContent {...props} />
    </Screen>
  );
}
