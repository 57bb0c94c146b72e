import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box, Row, Text} from '../../components';
import {OnboardingHeader, type OnboardingHeaderProps} from './OnboardingHeader';

interface StepLayoutProps extends OnboardingHeaderProps {
  stepNumber: number;
  title: string;
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

const STEP_NUMBERS = [1, 2, 3];

export function StepLayout({
  stepNumber,
  title,
  message,
  footer,
  children,
  ...headerProps
}: StepLayoutProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Box
      flex={1}
      backgroundColor="background"
      style={{paddingBottom: insets.bottom}}>
      <OnboardingHeader {...headerProps} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <Box gap="lg" padding="gutter" paddingBottom="sm">
            <Row
              accessible
              role="progressbar"
              aria-label={t('onboarding.progress', {
                step: stepNumber,
                total: STEP_NUMBERS.length,
              })}
              gap="sm">
              {STEP_NUMBERS.map(number => (
                <Box
                  key={number}
                  flex={1}
                  height={4}
                  borderRadius="pill"
                  backgroundColor={number <= stepNumber ? 'primary' : 'border'}
                />
              ))}
            </Row>
            <Box gap="xs">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message !== undefined && (
                <Text color="textMuted">{message}</Text>
              )}
            </Box>
            {children}
          </Box>
        </ScrollView>
      </KeyboardAvoidingView>
      <Box paddingHorizontal="gutter" paddingVertical="sm">
        {footer}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({body: {flex: 1}});
