import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TITLE_BAR_HEIGHT, useIsLargeText} from '../theme';
import {Box} from './Box';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

interface ScreenProps {
  title: string;
  /** Shown at the end of the title bar. */
  headerAccessory?: ReactNode;
  /** Pinned between the title bar and the content. */
  pinnedHeader?: ReactNode;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** A change returns the content to its top. */
  scrollKey?: string;
  children: ReactNode;
}

/** The frame of a pushed screen: back button, title, content and footer. */
export function Screen({
  title,
  headerAccessory,
  pinnedHeader,
  footer,
  isScrollable = true,
  scrollKey,
  children,
}: ScreenProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hasFooter = Boolean(footer);
  const bottomInset = <Box height={insets.bottom} />;
  return (
    <Box flex={1} backgroundColor="background" style={{paddingTop: insets.top}}>
      <Row
        minHeight={TITLE_BAR_HEIGHT}
        paddingStart="sm"
        paddingEnd="lg"
        gap="xs">
        <IconButton
          icon={ChevronLeft}
          color="text"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
          isDirectional
        />
        <Row flex={1} flexWrap={isLargeText ? 'wrap' : 'nowrap'} columnGap="xs">
          <Box flexGrow={1} flexShrink={1} maxWidth="100%">
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </Box>
          {headerAccessory}
        </Row>
      </Row>
      {Boolean(pinnedHeader) && (
        <Box paddingHorizontal="lg" paddingBottom="sm">
          {pinnedHeader}
        </Box>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {isScrollable ? (
          <ScrollView key={scrollKey} keyboardShouldPersistTaps="handled">
            <Box
              gap="md"
              paddingHorizontal="lg"
              paddingTop="xs"
              paddingBottom="lg">
              {children}
            </Box>
            {!hasFooter && bottomInset}
          </ScrollView>
        ) : (
          <Box flex={1}>{children}</Box>
        )}
        {hasFooter && (
          <Box gap="sm" paddingHorizontal="lg" paddingVertical="sm">
            {footer}
          </Box>
        )}
      </KeyboardAvoidingView>
      {(hasFooter || !isScrollable) && bottomInset}
    </Box>
  );
}

const styles = StyleSheet.create({body: {flex: 1}});
