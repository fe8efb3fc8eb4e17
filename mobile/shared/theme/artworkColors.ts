import type { ColorScheme } from './colors';

export const MASCOT_COLORS = {
  skin: '#54A87F',
  skinShade: '#35805F',
  face: '#15261F',
  eyeHighlight: '#FFFFFF',
  cheek: '#F4B79A',
  shellRim: '#F3DDB4',
  shadow: '#000000',
};

export const CARDBOARD_COLORS = {
  side: '#D9A566',
  lid: '#E8BE86',
  tape: '#FBEBCF',
  print: '#B07C3E',
  marker: '#7A4E1D',
  number: '#3B2508',
};

const LIGHT_SCENE_COLORS = {
  skyTop: '#CFE8EC',
  skyBottom: '#FCEBD2',
  sun: '#FBD38B',
  farHill: '#BFDCC6',
  nearHill: '#97C6A7',
  trunk: '#7A5A3A',
  leaves: '#4E9672',
  chimney: '#A8553A',
  wall: '#FFF9EF',
  roof: '#C9694A',
  door: '#27694F',
  windowLight: '#F8CB73',
  path: '#F7EBD3',
  tire: '#2E3A35',
};

export type SceneColors = typeof LIGHT_SCENE_COLORS;

export const SCENE_COLORS: Record<ColorScheme, SceneColors> = {
  light: LIGHT_SCENE_COLORS,
  dark: {
    ...LIGHT_SCENE_COLORS,
    skyTop: '#141C33',
    skyBottom: '#3B3A5C',
    sun: '#E9E4CF',
    farHill: '#22403F',
    nearHill: '#1B352E',
    leaves: '#2A5C47',
    chimney: '#63372D',
    wall: '#8C8794',
    roof: '#7C4538',
    path: '#4D5247',
    tire: '#0E1412',
  },
};
