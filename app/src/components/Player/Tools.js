import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTask } from '../../hooks/useTask';
import { saveAudio } from '../../services/briefing/saveAudio';
import { selectTitle } from '../../store/nowPlaying';
import { ChaptersButton } from './ChaptersButton';
import { RecentBriefingsButton } from './RecentBriefingsButton';
import { SpeedButton } from './SpeedButton';
import { ToolButton } from './ToolButton';
import { Warning } from './Warning';

/** The player's lesser actions, which are not for use while driving. */
export function Tools({ briefing }) {
  const { portfolioId, kept } = briefing;
  const title = useSelector(selectTitle);
  const { run, error } = useTask();
  return (
    <>
      {error && <Warning>The audio could not be saved. Is there room for it?</Warning>}
      <View style={styles.tools}>
        <SpeedButton />
        <ChaptersButton />
        {portfolioId && (
          <RecentBriefingsButton portfolioId={portfolioId} Trigger={ToolButton} caption="Recent" />
        )}
        <ToolButton
          icon="download-outline"
          label="Save audio"
          accessibilityHint={kept ? undefined : 'Needs the whole briefing'}
          disabled={!kept}
          onPress={() => run(() => saveAudio({ ...briefing, title }))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', justifyContent: 'center' },
});
