import {ThemeProvider} from '@shopify/restyle';
import {type ReactNode, useEffect, useLayoutEffect, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {ToastHost} from '../components';
import {useServices} from '../contexts/ServicesContext';
import {i18n} from '../i18n/i18n';
import type {Appearance, Language} from '../model/settings/settings';
import {createAppTheme} from '../theme';

interface ThemedRootProps {
  language: Language;
  appearance: Appearance;
  children: ReactNode;
}

/** Applies the language, its layout direction and the colour scheme, without a restart. */
export function ThemedRoot({
  language,
  appearance,
  children,
}: ThemedRootProps): ReactNode {
  const {setNativeAppearance} = useServices();
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => createAppTheme(isDark, language === 'ar' ? 'arabic' : 'latin'),
    [isDark, language],
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  useEffect(
    () => setNativeAppearance(appearance),
    [appearance, setNativeAppearance],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <View
          style={[
            styles.root,
            {
              direction: theme.direction,
              backgroundColor: theme.colors.background,
            },
          ]}>
          {children}
          <ToastHost modalId={null} />
        </View>
      </ThemeProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
