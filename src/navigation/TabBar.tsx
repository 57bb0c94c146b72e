import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box, Icon, PressableBox, Text} from '../components';
import type {TabParamList} from './routes';

const TABS: readonly {name: keyof TabParamList; icon: LucideIcon}[] = [
  {name: 'TodayTab', icon: Sun},
  {name: 'ProgressTab', icon: ChartNoAxesColumn},
  {name: 'SettingsTab', icon: Settings2},
];

export function TabBar({state, navigation}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Box
      role="tablist"
      flexDirection="row"
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="border"
      style={{paddingBottom: insets.bottom}}>
      {TABS.map(({name, icon}) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <PressableBox
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            flex={1}
            alignItems="center"
            gap="xxs"
            paddingTop="sm"
            paddingBottom="xs">
            <Box
              width={56}
              height={30}
              alignItems="center"
              justifyContent="center"
              borderRadius="pill"
              backgroundColor={isSelected ? 'surfaceTint' : 'surface'}>
              <Icon icon={icon} color={color} />
            </Box>
            <Text variant="micro" color={color}>
              {t(`common.tabs.${name}`)}
            </Text>
          </PressableBox>
        );
      })}
    </Box>
  );
}
