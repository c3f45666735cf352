import type { NetworkMap } from '@taktline/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipScroller } from '../../../components/common/ChipScroller';
import { Chip, Screen } from '../../../components/ui';
import type { CachedMapDocument } from '../components/CachedMapDocument';

interface NetworkMapViewProps {
  networkMaps: NetworkMap[];
  Document: typeof CachedMapDocument;
  onBack(): void;
}

export function NetworkMapView({
  networkMaps,
  Document,
  onBack,
}: NetworkMapViewProps) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedMap =
    networkMaps.find(({ id }) => id === selectedId) ?? networkMaps[0];
  return (
    <Screen
      title={t('map.networkMap')}
      onBack={onBack}
      isScrollable={false}
      header={
        networkMaps.length > 1 && (
          <ChipScroller label={t('map.networkMap')}>
            {networkMaps.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === selectedMap?.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ChipScroller>
        )
      }
    >
      {selectedMap && (
        <Document url={selectedMap.url} label={selectedMap.name} />
      )}
    </Screen>
  );
}
