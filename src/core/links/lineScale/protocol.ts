import type { GattProfile } from '../../../services/BluetoothCentral';

export const GATT_PROFILE: GattProfile = {
  serviceUuid: '00001000-0000-1000-8000-00805f9b34fb',
  writeUuid: '00001001-0000-1000-8000-00805f9b34fb',
  notifyUuid: '00001002-0000-1000-8000-00805f9b34fb',
};

/** The cell has more commands. Its zero commands can hide real load, so the app sends only these. */
const COMMAND_LETTERS = {
  startStream: 'A',
  stopStream: 'E',
  rate40Hz: 'F',
  rate640Hz: 'M',
};

export type Command = keyof typeof COMMAND_LETTERS;

/** A letter, CR, LF, then the low byte of their sum. The cell sends no acknowledgement. */
export function encodeCommand(command: Command): Uint8Array {
  const letter = COMMAND_LETTERS[command].charCodeAt(0);
  return Uint8Array.of(letter, 0x0d, 0x0a, (letter + 0x0d + 0x0a) & 0xff);
}
