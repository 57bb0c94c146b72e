import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {Screen} from '../../components';
import {SchedulePreview} from '../shared/SchedulePreview';
import {LocationGate, type LocationGateProps} from './LocationGate';

/** In a shorter window, measured at normal text size, a pinned preview leaves too little to scroll. */
const MIN_PINNING_HEIGHT_POINTS = 540;

/** A screen whose content follows today's five times. */
export function PreviewLayout({title, children}: LocationGateProps): ReactNode {
  const {height, fontScale} = useWindowDimensions();
  const isPinned = height / fontScale >= MIN_PINNING_HEIGHT_POINTS;
  return (
    <LocationGate title={title}>
      {calculation => {
        const preview = <SchedulePreview calculation={calculation} />;
        return (
          <Screen title={title} pinnedHeader={isPinned && preview}>
            {!isPinned && preview}
            {children(calculation)}
          </Screen>
        );
      }}
    </LocationGate>
  );
}
