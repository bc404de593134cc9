import { AppRegistry } from 'react-native';
import { PhoneAppLifecycle } from './src/adapters/PhoneAppLifecycle';
import { timerClock } from './src/adapters/watch/timerClock';
import { wearVibrator } from './src/adapters/watch/wearVibrator';
import { WearWatchChannel } from './src/adapters/watch/WearWatchChannel';
import { WatchClient } from './src/core/watch/WatchClient';
import { WearApp } from './src/wear/WearApp';

const client = new WatchClient({
  appLifecycle: new PhoneAppLifecycle(),
  channel: new WearWatchChannel(),
  clock: timerClock,
  vibrator: wearVibrator,
});
const Root = () => <WearApp client={client} />;

AppRegistry.registerComponent('TautlineWatch', () => Root);
