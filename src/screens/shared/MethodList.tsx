import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, RadioRow} from '../../components';
import {useFormatter} from '../../hooks/useFormatter';
import {type Method, METHOD_PARAMETERS} from '../../model/schedule';
import {describeMethod} from './describeMethod';

interface MethodListProps {
  methods: readonly Method[];
  selectedMethod: Method;
  onSelect: (method: Method) => void;
}

export function MethodList({
  methods,
  selectedMethod,
  onSelect,
}: MethodListProps): ReactNode {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <ListGroup>
      {methods.map(method => (
        <RadioRow
          key={method}
          title={t(`calculation.methods.${method}.name`)}
          subtitle={describeMethod(METHOD_PARAMETERS[method], formatter)}
          isSelected={method === selectedMethod}
          onSelect={() => onSelect(method)}
        />
      ))}
    </ListGroup>
  );
}
