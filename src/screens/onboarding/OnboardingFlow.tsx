import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {CalculationStep} from './CalculationStep';
import {LocationStep} from './LocationStep';
import {RemindersStep} from './RemindersStep';
import type {StepParamList} from './stepRoutes';

const Steps = createNativeStackNavigator<StepParamList>();

export function OnboardingFlow(): ReactNode {
  return (
    <Steps.Navigator screenOptions={{headerShown: false}}>
      <Steps.Screen name="LocationStep" component={LocationStep} />
      <Steps.Screen name="CalculationStep" component={CalculationStep} />
      <Steps.Screen name="RemindersStep" component={RemindersStep} />
    </Steps.Navigator>
  );
}
