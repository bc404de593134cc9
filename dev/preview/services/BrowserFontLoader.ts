import { FakeFontLoader } from '../../fakes/FakeFontLoader';

export class BrowserFontLoader extends FakeFontLoader {}
