import type {ReactNode} from 'react';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {PURCHASE_BEHAVIORS, type PurchaseBehavior} from './FakeBilling';

export function BillingPanel({services}: {services: FakeServices}): ReactNode {
  const {billing} = services.fakes;
  return (
    <section>
      <h2>Store</h2>
      <label>
        Next purchase{' '}
        <select
          defaultValue={billing.purchaseBehavior}
          onChange={({target}) => {
            billing.purchaseBehavior = target.value as PurchaseBehavior;
          }}>
          {PURCHASE_BEHAVIORS.map(behavior => (
            <option key={behavior}>{behavior}</option>
          ))}
        </select>
      </label>
      <br />
      <label>
        <input
          type="checkbox"
          defaultChecked={billing.isAvailable}
          onChange={({target}) => {
            billing.isAvailable = target.checked;
          }}
        />
        Store is reachable
      </label>
      <br />
      <label>
        <input
          type="checkbox"
          defaultChecked={billing.restorablePlan !== null}
          onChange={({target}) => {
            billing.restorablePlan = target.checked ? 'yearly' : null;
          }}
        />
        Bought on another phone
      </label>
      <br />
      <button type="button" onClick={() => billing.approvePendingPurchase()}>
        Approve pending payment
      </button>
    </section>
  );
}
