import type {ReactNode} from 'react';
import type {FakeServices} from '../../test/fakes/createFakeServices';

export function FocusShieldPanel(_props: {services: FakeServices}): ReactNode {
  return null;
}
