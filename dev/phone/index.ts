// The real app with a store that charges nothing, for trying paid options on a phone.
// Run `npm run start:fake-billing` in place of `npm start`, then `npm run android` or `npm run ios`.
import { createAppServices, startApp } from '../../startApp';
import { FakeBilling } from '../fakes/FakeBilling';

const services = createAppServices();
startApp({ ...services, billing: new FakeBilling(services.clock) });
