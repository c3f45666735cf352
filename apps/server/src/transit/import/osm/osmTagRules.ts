import { LANGUAGES } from '@taktline/core';
import { EDGE_HAS_STEPS, EDGE_IS_SNAPPABLE } from '../../streets/StreetNetwork';
import type { OsmTags } from './OsmElement';

const MAIN_ROAD = /^(trunk|primary)(_link)?$/;
const OTHER_WALKABLE_HIGHWAY =
  /^((secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road|pedestrian|footway|path|steps|track|cycleway|bridleway|corridor|elevator|platform)$/;
const UNBUILT_HIGHWAY = /^(construction|proposed|abandoned|razed)$/;
const ALLOWED_ACCESS = /^(yes|designated|permissive|destination|official)$/;
const DENIED_ACCESS = /^(no|private)$/;

/** The first matching key gives a named feature its category. */
const POINT_OF_INTEREST_VALUES = Object.entries({
  place:
    /^(city|town|village|hamlet|borough|suburb|quarter|neighbourhood|square|island)$/,
  aeroway: /^(aerodrome|terminal)$/,
  tourism: /^(?!information$)/,
  amenity:
    /^(?!(atm|bench|bicycle_parking|bicycle_rental|bus_station|car_sharing|charging_station|ferry_terminal|parking_entrance|parking_space|post_box|recycling|shelter|telephone|vending_machine|waste_basket)$)/,
  leisure: /./,
  historic: /^(?!(memorial|boundary_stone)$)/,
  shop: /./,
  healthcare: /./,
  office: /./,
  craft: /./,
  natural: /^(peak|beach|water)$/,
  landuse: /^(cemetery|recreation_ground|winter_sports)$/,
  man_made: /^(tower|lighthouse|observatory|works)$/,
  building: /./,
});

const ALIAS_KEYS = [
  'alt_name',
  'int_name',
  'loc_name',
  'official_name',
  'short_name',
  ...LANGUAGES.map(language => `name:${language}`),
];

function isWalkable(tags: OsmTags): boolean {
  const { highway = '', foot = '', access = '' } = tags;
  if (ALLOWED_ACCESS.test(foot) && highway) {
    return !UNBUILT_HIGHWAY.test(highway);
  }
  if (DENIED_ACCESS.test(foot || access) || tags.motorroad === 'yes') {
    return false;
  }
  return MAIN_ROAD.test(highway)
    ? tags.tunnel !== 'yes'
    : OTHER_WALKABLE_HIGHWAY.test(highway) ||
        tags.railway === 'platform' ||
        tags.public_transport === 'platform';
}

function isEnclosed(tags: OsmTags): boolean {
  return (
    tags.tunnel === 'yes' ||
    tags.indoor === 'yes' ||
    tags.highway === 'corridor'
  );
}

/** Returns the edge flags of a way, or undefined if pedestrians cannot use it. */
export function getWayFlags(tags: OsmTags): number | undefined {
  if (!isWalkable(tags)) {
    return undefined;
  }
  const hasSteps =
    tags.highway === 'steps' && tags['ramp:wheelchair'] !== 'yes';
  return (
    (hasSteps ? EDGE_HAS_STEPS : 0) | (isEnclosed(tags) ? 0 : EDGE_IS_SNAPPABLE)
  );
}

export function isStreet(tags: OsmTags): boolean {
  const { highway = '' } = tags;
  return (
    (MAIN_ROAD.test(highway) || OTHER_WALKABLE_HIGHWAY.test(highway)) &&
    highway !== 'platform' &&
    !tags.public_transport &&
    tags.motorroad !== 'yes' &&
    !isEnclosed(tags)
  );
}

export function getPointOfInterestCategory(tags: OsmTags): string | undefined {
  for (const [key, valuePattern] of POINT_OF_INTEREST_VALUES) {
    const value = tags[key];
    if (value && valuePattern.test(value)) {
      return `${key}=${value}`;
    }
  }
  return undefined;
}

export function listAliases(tags: OsmTags): string[] {
  return ALIAS_KEYS.flatMap(key => tags[key]?.split(';') ?? []).filter(
    alias => alias !== tags.name,
  );
}
