import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../services/KeyValueStorage';

export function createMmkvStorage(): KeyValueStorage {
  // The default strategy discards every record after a checksum error.
  const mmkv = createMMKV({
    id: 'tautline',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
