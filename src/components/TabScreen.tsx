import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box} from './Box';
import {Text} from './Text';

interface TabScreenProps {
  title: string;
  children: ReactNode;
}

/** The frame of a tab: a large title above scrolling content. */
export function TabScreen({title, children}: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Box flex={1} backgroundColor="background" style={{paddingTop: insets.top}}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Box gap="md" paddingHorizontal="lg" paddingTop="md" paddingBottom="xl">
          <Box paddingHorizontal="xs">
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Box>
          {children}
        </Box>
      </ScrollView>
    </Box>
  );
}
