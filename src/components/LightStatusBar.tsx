import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';

/** For a screen whose header is the sky. Applies only while that screen is focused. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}
