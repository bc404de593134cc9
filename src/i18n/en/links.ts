export const links = {
  unnamedCell: 'Load cell',
  wifiCellName: 'WiFi cell',
  simulatorName: 'Simulator {{number}}',
  slotsFull: 'Disconnect a device first',
  simulatorsNeedSlots: 'Simulators use free slots only.',
} as const;
