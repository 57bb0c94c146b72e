import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactNode, useMemo} from 'react';
import {useConfiguration} from '../hooks/useConfiguration';
import {OnboardingFlow} from '../screens/onboarding/OnboardingFlow';
import {useTheme} from '../theme';
import {MainTabs} from './MainTabs';
import {
  FEATURE_SCREENS,
  type FeatureParamList,
  type StackParamList,
} from './routes';

interface RootNavigatorProps {
  initialState?: InitialState;
}

const Stack = createNativeStackNavigator<StackParamList>();
const FEATURE_ROUTE_NAMES = Object.keys(
  FEATURE_SCREENS,
) as (keyof FeatureParamList)[];

export function RootNavigator({initialState}: RootNavigatorProps): ReactNode {
  const {settings} = useConfiguration();
  const {colors, direction, isDark} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      initialState={initialState}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {settings.onboarded ? (
          <>
            <Stack.Screen name="MainTabs" component={MainTabs} />
            {FEATURE_ROUTE_NAMES.map(name => (
              <Stack.Screen
                key={name}
                name={name}
                component={FEATURE_SCREENS[name]}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="OnboardingFlow" component={OnboardingFlow} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
