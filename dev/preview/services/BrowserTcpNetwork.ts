import { FakeTcpNetwork } from '../../fakes/FakeTcpNetwork';

export class BrowserTcpNetwork extends FakeTcpNetwork {}
