import {useServices} from '../contexts/ServicesContext';
import type {DateTimePicker} from '../services/device/DateTimePicker';

export function useDateTimePicker(): DateTimePicker {
  return useServices().dateTimePicker;
}
