import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StatusBar} from 'react-native';
import {Box, Logo} from '../../components';
import {useTheme} from '../../theme';

/** Lies under the native splash, and shows when the database takes longer than the splash may. */
export function LaunchScreen(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Box
      flex={1}
      alignItems="center"
      justifyContent="center"
      backgroundColor="brand">
      <StatusBar barStyle="light-content" />
      <Logo size={96} />
      <Box position="absolute" bottom="20%">
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.gold}
        />
      </Box>
    </Box>
  );
}
