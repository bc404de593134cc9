import type { PaidOption, Entitlement } from '../../src/types/entitlement';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { FakeNetworkInfo } from '../fakes/FakeNetworkInfo';
import { addDemoCells } from './addDemoCells';
import { BrowserClock } from './services/BrowserClock';
import { BrowserFileSharer } from './services/BrowserFileSharer';
import { BrowserFileSystem } from './services/BrowserFileSystem';
import { BrowserFontLoader } from './services/BrowserFontLoader';
import { BrowserPhotoPicker } from './services/BrowserPhotoPicker';
import { BrowserSoundPlayer } from './services/BrowserSoundPlayer';
import { BrowserStorage } from './services/BrowserStorage';
import { BrowserTcpNetwork } from './services/BrowserTcpNetwork';
import { BrowserViewCapturer } from './services/BrowserViewCapturer';
import { BrowserWebSocketClient } from './services/BrowserWebSocketClient';

/** Each value of `?phone=` is a phone with its own stored data. */
export const PHONE_NUMBER =
  Number(new URLSearchParams(location.search).get('phone')) || 1;
const NAMESPACE = `tautline-phone-${PHONE_NUMBER}`;
const PURCHASES_KEY = `${NAMESPACE}-purchases`;
const RESET_KEY = 'tautline-reset-requested';

export async function createPreviewServices(): Promise<FakeServices> {
  const clock = new BrowserClock();
  const storage = new BrowserStorage(NAMESPACE);
  const fileSystem = new BrowserFileSystem(clock, NAMESPACE);
  await fileSystem.restoreFiles();
  if (sessionStorage.getItem(RESET_KEY)) {
    sessionStorage.removeItem(RESET_KEY);
    localStorage.removeItem(PURCHASES_KEY);
    storage.listKeys().forEach(key => storage.removeKey(key));
    await fileSystem.deletePath(fileSystem.dataDirectory);
  }
  const tcp = new BrowserTcpNetwork();
  const services = createFakeServices(clock, {
    storage,
    fileSystem,
    fileSharer: new BrowserFileSharer(fileSystem),
    fontLoader: new BrowserFontLoader(),
    photoPicker: new BrowserPhotoPicker(fileSystem),
    soundPlayer: new BrowserSoundPlayer(),
    tcp,
    networkInfo: new FakeNetworkInfo(tcp.address),
    webSocket: new BrowserWebSocketClient(tcp),
    viewCapturer: new BrowserViewCapturer(fileSystem),
  });
  persistPurchases(services);
  addDemoCells(services);
  return services;
}

/** The data is deleted after the reload, when no runtime can write it again. */
export function resetPreviewData(): void {
  sessionStorage.setItem(RESET_KEY, 'true');
  location.reload();
}

/** A store account outlives the app's process. */
function persistPurchases({ billing }: FakeServices): void {
  const purchases: Entitlement[] = JSON.parse(
    localStorage.getItem(PURCHASES_KEY) ?? '[]',
  );
  purchases.forEach(({ key, period }) =>
    billing.grantOption(key as PaidOption, period),
  );
  window.addEventListener('pagehide', () => {
    const activePurchases = billing
      .listPurchases()
      .filter(({ active }) => active);
    localStorage.setItem(PURCHASES_KEY, JSON.stringify(activePurchases));
  });
}
