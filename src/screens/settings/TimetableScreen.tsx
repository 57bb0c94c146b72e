import type {ReactNode} from 'react';
import {Screen} from '../../components';

export function TimetableScreen(): ReactNode {
  return <Screen title="Timetable">{null}</Screen>;
}
