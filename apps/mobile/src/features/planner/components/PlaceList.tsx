import type { Place } from '@taktline/core';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Divider,
  Icon,
  ListRow,
  MODE_ICONS,
  Row,
  type IconComponent,
} from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { joinLabels } from '../../../utils/transitLabels';

const PLACE_ICONS = { stop: Signpost, address: MapPin, poi: Landmark };

interface PlaceListProps {
  places: Place[];
  /** The rider's own names for `places`, by index; empty where there is none. */
  labels?: string[];
  /** Replaces the icon of each place's type. */
  icon?: IconComponent;
  onSelect(place: Place): void;
}

export const PlaceList = memo(function PlaceListContent({
  places,
  labels,
  icon,
  onSelect,
}: PlaceListProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  return (
    <Card isList>
      {places.map((place, index) => {
        const label = labels?.[index];
        const title = label || place.name;
        const details = label
          ? [place.name]
          : [t(`placeSearch.types.${place.type}`), place.locality];
        const modeNames = place.modes.map(mode => t(`transit.modes.${mode}`));
        return (
          <Fragment key={`${place.type}:${place.id}`}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={joinLabels(details, ' · ')}
              accessibilityLabel={joinLabels([title, ...details, ...modeNames])}
              icon={icon ?? PLACE_ICONS[place.type]}
              onPress={() => onSelect(place)}
              trailing={
                !isLargeText && (
                  <Row
                    gap="xs"
                    canWrap
                    style={[styles.modes, isNarrow && styles.twoColumns]}
                  >
                    {place.modes.map(mode => (
                      <Icon
                        key={mode}
                        icon={MODE_ICONS[mode]}
                        size={16}
                        color="textSecondary"
                      />
                    ))}
                  </Row>
                )
              }
            />
          </Fragment>
        );
      })}
    </Card>
  );
});

const styles = StyleSheet.create({
  modes: { justifyContent: 'flex-end', maxWidth: '25%' },
  twoColumns: { maxWidth: 40 },
});
