import type {ReactNode} from 'react';
import type {FakeServices} from '../../test/fakes/createFakeServices';

export function AppPickerStandIn(_props: {services: FakeServices}): ReactNode {
  return null;
}
