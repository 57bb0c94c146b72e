import type {ReactNode} from 'react';
import type {Action} from './action';
import {Box} from './Box';
import {Button} from './Button';

interface ActionListProps {
  /** The first is primary and the rest are secondary, unless they name a variant. */
  actions: readonly Action[];
}

export function ActionList({actions}: ActionListProps): ReactNode {
  return (
    <Box gap="sm" alignSelf="stretch">
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
    </Box>
  );
}
