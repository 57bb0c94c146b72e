import {type ReactNode, useState} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box, LightStatusBar, SkyScene} from '../../components';
import type {SkyState} from '../../model/sky/skyState';
import {SKY_PALETTES} from '../../theme';

interface SkyLayoutProps {
  sky: SkyState;
  header: ReactNode;
  children: ReactNode;
}

const HEADER_HEIGHT_POINTS = 216;
const CARD_OVERLAP_POINTS = 26;

/** A sky header with cards that overlap its lower edge. */
export function SkyLayout({sky, header, children}: SkyLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Box flex={1} backgroundColor="background">
      <LightStatusBar />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > 0)
        }>
        <Box
          style={{
            paddingTop: insets.top,
            paddingBottom: CARD_OVERLAP_POINTS,
            marginBottom: -CARD_OVERLAP_POINTS,
          }}>
          <SkyScene {...sky} />
          <Box
            minHeight={HEADER_HEIGHT_POINTS}
            paddingHorizontal="gutter"
            paddingBottom="sm">
            {header}
          </Box>
        </Box>
        <Box gap="md" paddingHorizontal="lg" paddingBottom="md">
          {children}
        </Box>
      </ScrollView>
      {/* Keeps the light status bar legible when a card scrolls under it. */}
      {isScrolled && (
        <Box
          position="absolute"
          width="100%"
          height={insets.top}
          style={{backgroundColor: SKY_PALETTES[sky.phase].stops[0]}}
        />
      )}
    </Box>
  );
}
