import type { ThemeName } from '../../../theme/tokens';

const lightColors = {
  land: '#EFF2EC',
  settlement: '#ECEDEF',
  grass: '#D8E9D0',
  wood: '#D3E4CD',
  institution: '#F0E4E4',
  water: '#BBD7F0',
  building: '#DFE1E5',
  road: '#FFFFFF',
  mainRoad: '#FFFFFF',
  roadCasing: '#D3D7DD',
  path: '#B7BEC2',
  rail: '#BFC4CC',
  label: '#5F6673',
  placeLabel: '#434955',
  waterLabel: '#2F5A87',
  halo: '#FAFBFC',
};

export type MapColors = typeof lightColors;

/** The base map is muted, so that the colors of lines and stops stand out. */
export const MAP_COLORS: Record<ThemeName, MapColors> = {
  light: lightColors,
  dark: {
    land: '#14181A',
    settlement: '#191C22',
    grass: '#192A21',
    wood: '#17251D',
    institution: '#272026',
    water: '#14283F',
    building: '#22262E',
    road: '#2C313A',
    mainRoad: '#3A404C',
    roadCasing: '#14171C',
    path: '#414854',
    rail: '#3D434E',
    label: '#A3AAB8',
    placeLabel: '#C3C8D2',
    waterLabel: '#86ABD4',
    halo: '#14171C',
  },
};
