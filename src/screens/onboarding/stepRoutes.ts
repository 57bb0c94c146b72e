import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {NamedLocation} from '../../model/location/namedLocation';
import type {NamedCalculationSettings} from '../../model/settings/settings';

/** Each step receives the choices so far. Nothing is stored until the last one. */
export type StepParamList = {
  LocationStep: undefined;
  CalculationStep: {location: NamedLocation};
  RemindersStep: {calculation: NamedCalculationSettings | null};
};

export type StepProps<Name extends keyof StepParamList> =
  NativeStackScreenProps<StepParamList, Name>;
