import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {BottomSheet, Box, Button, Screen, Text} from '../../components';
import {useConfiguration} from '../../hooks/useConfiguration';
import {useToday} from '../../hooks/useToday';
import type {TrackingPause} from '../../model/progress/trackingPause';
import {PauseForm} from './PauseForm';
import {PauseRow} from './PauseRow';
import {PauseStatusCard} from './PauseStatusCard';

export function PauseTrackingScreen(): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const startedPauses = useConfiguration()
    .trackingPauses.filter(({startDate}) => startDate <= today)
    .reverse();
  // Null hides the sheet, and an undefined `pause` adds a new one.
  const [editor, setEditor] = useState<{pause?: TrackingPause} | null>(null);

  function closeEditor(): void {
    setEditor(null);
  }

  const header = (
    <Box gap="md">
      <PauseStatusCard today={today} />
      <Button
        label={t('progress.pause.addEarlier')}
        variant="link"
        icon={CalendarPlus}
        onPress={() => setEditor({})}
      />
      {startedPauses.length > 0 && (
        <Box paddingHorizontal="xs">
          <Text role="heading" variant="small" color="textMuted">
            {t('progress.pause.history')}
          </Text>
        </Box>
      )}
    </Box>
  );
  return (
    <Screen title={t('progress.pause.title')} isScrollable={false}>
      <FlatList
        data={startedPauses}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({item: pause}) => (
          <PauseRow
            pause={pause}
            today={today}
            onPress={() => setEditor({pause})}
          />
        )}
      />
      <BottomSheet
        isVisible={editor !== null}
        title={
          editor?.pause
            ? t('progress.pause.editTitle')
            : t('progress.pause.addEarlier')
        }
        onClose={closeEditor}>
        <PauseForm pause={editor?.pause} today={today} onDone={closeEditor} />
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16},
});
