import type {ReactNode} from 'react';
import {Screen} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import type {NamedCalculationSettings} from '../../model/settings/settings';
import {NoLocationCard} from '../shared/NoLocationCard';

export interface CalculationProps {
  calculation: NamedCalculationSettings;
}

export interface LocationGateProps {
  title: string;
  children: (calculation: NamedCalculationSettings) => ReactNode;
}

/** Until a location is set, replaces the screen in `children` with one that asks for it. */
export function LocationGate({title, children}: LocationGateProps): ReactNode {
  const {calculation} = useConfiguration();
  return calculation === null ? (
    <Screen title={title}>
      <NoLocationCard skyPhase="morning" />
    </Screen>
  ) : (
    children(calculation)
  );
}
