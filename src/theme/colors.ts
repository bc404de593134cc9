import type { Slot } from '../types/device';

export const DARK_COLORS = {
  background: '#000000',
  /** Cards and dialogs. */
  surface: '#131313',
  /** Rows and secondary buttons. */
  elevated: '#1f1e1f',
  border: '#303030',
  text: '#ffffff',
  textSecondary: '#a1a1a6',
  primaryFill: '#08820e',
  /** Text on `primaryFill` and `dangerFill`. */
  onFill: '#ffffff',
  /** Text on a control that is filled with `onFill`. */
  onInverse: '#000000',
  accent: '#3ad04b',
  accentTint: '#12261a',
  danger: '#ff6b66',
  dangerFill: '#c62828',
  dangerTint: '#2f1110',
  warning: '#ffb224',
  warningTint: '#2e2208',
  slot1: '#5aa2ff',
  slot2: '#c58cff',
  slot3: '#35d6d6',
  slot4: '#ff8ac6',
  onSlot: '#000000',
  sideBar: '#0b3d10',
  /** Behind a dialog. */
  scrim: '#000000b3',
  /** The empty part of a bar on `dangerFill`. */
  trackOnFill: '#ffffff4d',
};

export type Colors = typeof DARK_COLORS;
export type ColorRole = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#ffffff',
  surface: '#f6f6f7',
  elevated: '#ebebeb',
  border: '#d9d9de',
  text: '#000000',
  textSecondary: '#5c5c61',
  primaryFill: '#08820e',
  onFill: '#ffffff',
  onInverse: '#000000',
  accent: '#07700c',
  accentTint: '#dff1e3',
  danger: '#b71c1c',
  dangerFill: '#c62828',
  dangerTint: '#fde7e6',
  warning: '#8a5200',
  warningTint: '#fff1d6',
  slot1: '#0b5fd0',
  slot2: '#7b2fd0',
  slot3: '#006e75',
  slot4: '#b81e6e',
  onSlot: '#ffffff',
  sideBar: '#08820e',
  scrim: '#00000073',
  trackOnFill: '#ffffff4d',
};

export function getSlotColorRole(slot: Slot): ColorRole {
  return `slot${slot}`;
}
