import type {Billing} from '../../src/services/billing/Billing';
import type {Clock} from '../../src/services/device/Clock';

export class FakeBilling implements Billing {
  constructor(readonly clock: Clock) {}
}
