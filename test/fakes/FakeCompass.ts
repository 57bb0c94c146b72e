import type {Compass} from '../../src/services/compass/Compass';

export class FakeCompass implements Compass {}
