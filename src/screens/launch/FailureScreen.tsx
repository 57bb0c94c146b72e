import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Box, StatusMessage} from '../../components';

interface FailureScreenProps {
  failure: 'openFailed' | 'crash';
  onRetry: () => void;
}

export function FailureScreen({
  failure,
  onRetry,
}: FailureScreenProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Box
      flex={1}
      backgroundColor="background"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <StatusMessage
          icon={TriangleAlert}
          tone="attention"
          title={t(`common.${failure}Title`)}
          message={t(`common.${failure}Message`)}
          actions={[{label: t('common.retry'), onPress: onRetry}]}
        />
      </ScrollView>
    </Box>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: 16},
});
