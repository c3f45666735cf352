import { expect, type Page } from '@playwright/test';
import type { Coordinates } from '@taktline/core';
import type { MapContainer } from '../../dev/preview/maps/MapView';

/** The topmost map of the app. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  /** Retries its assertion on the distinct values of `property` among the features that `layerId` draws. */
  expectRendered(layerId: string, property: string) {
    const readValues = () =>
      this.getContainer().evaluate(
        ({ map }: MapContainer, query) => {
          const features = map?.getLayer(query.layerId)
            ? map.queryRenderedFeatures({ layers: [query.layerId] })
            : [];
          return [
            ...new Set(
              features.map(feature => feature.properties[query.property]),
            ),
          ].sort();
        },
        { layerId, property },
      );
    return expect.poll(readValues, { timeout: 60_000 });
  }

  async pressPosition(coordinates: Coordinates, durationMs = 0) {
    const container = this.getContainer();
    const position = await container.evaluate(
      ({ map }: MapContainer, point) => ({ ...map.project(point) }),
      coordinates,
    );
    await container.click({ position, delay: durationMs });
  }

  private getContainer() {
    return this.page.getByTestId('map').filter({ visible: true }).last();
  }
}
