/* eslint-disable @typescript-eslint/no-require-imports -- Each channel's native module exists on one platform only. */
import { Platform } from 'react-native';
import type { WatchChannel } from '../../services/WatchChannel';
import type * as AppleModule from './AppleWatchChannel';
import type * as WearModule from './WearWatchChannel';

export function createWatchChannel(): WatchChannel {
  if (Platform.OS === 'android') {
    const {
      WearWatchChannel,
    }: typeof WearModule = require('./WearWatchChannel');
    return new WearWatchChannel();
  }
  const {
    AppleWatchChannel,
  }: typeof AppleModule = require('./AppleWatchChannel');
  return new AppleWatchChannel();
}
