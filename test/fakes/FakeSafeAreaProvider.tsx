import type {PropsWithChildren, ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NOTCH_INSETS = {top: 47, bottom: 28, left: 0, right: 0};
const HOME_BUTTON_INSETS = {top: 20, bottom: 0, left: 0, right: 0};
const MIN_NOTCH_PHONE_HEIGHT_POINTS = 740;

export function FakeSafeAreaProvider({children}: PropsWithChildren): ReactNode {
  const {width, height} = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext
        value={
          height >= MIN_NOTCH_PHONE_HEIGHT_POINTS
            ? NOTCH_INSETS
            : HOME_BUTTON_INSETS
        }>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
