import type {Clock} from '../../src/services/device/Clock';
import type {FocusShield} from '../../src/services/focus/FocusShield';

export class FakeFocusShield implements FocusShield {
  constructor(readonly clock: Clock) {}

  async clear(): Promise<void> {}
}
