import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { OWN_THEME } from '#core/themes.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useThemeCuts } from '../../hooks/useThemeCuts';
import { useThemeMusic } from '../../hooks/useThemeMusic';
import { AUDITION, useThemeSounds } from '../../hooks/useThemeSounds';
import { setPreferences } from '../../services/library/edits';
import { chooseTheme, saveOwnMusic } from '../../services/music/ownMusic';
import { Button, Dialog, IconButton, Notice, Screen } from '../ui';
import { AuditionButton } from './AuditionButton';
import { Cutter } from './Cutter';
import { IntroChoice } from './RemixControls';

/** The screen on which a track's three clips are placed, heard and kept. */
export function EditMusic({ track, portfolioId, onPickAnother }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { theme, cohosts, previewVolume } = useThemeMusic(portfolioId);
  const sounds = useThemeSounds();
  const cutting = useThemeCuts(track);
  const guard = useLeaveGuard(cutting.moved);

  const music = { ...theme.music, themeTrackId: OWN_THEME, musicVolume: previewVolume };
  const audition = (clips) => sounds.audition({ music, clips }, cohosts);

  function save(clips) {
    dispatch(saveOwnMusic(track, cutting.cuts, clips));
    dispatch(chooseTheme(portfolioId, OWN_THEME));
    guard.finish();
  }

  function reset() {
    sounds.stop();
    cutting.reset();
  }

  const actions = (
    <>
      {cutting.moved && (
        <IconButton icon="arrow-undo-outline" label="Undo all moves" onPress={reset} />
      )}
      <IconButton icon="folder-open-outline" label="Choose another file" onPress={onPickAnother} />
    </>
  );
  const footer = (
    <>
      {cutting.error && <Notice tone="error" message={cutting.error} />}
      <Button
        block
        label="Use this music"
        busy={cutting.loading === 'save'}
        onPress={() => cutting.withClips('save', save)}
      />
    </>
  );

  return (
    <Screen title="My music" onBack={navigation.goBack} actions={actions} footer={footer}>
      <Cutter track={track} cutting={cutting} sounds={sounds} volume={previewVolume} />
      <AuditionButton
        variant="tonal"
        sounds={sounds}
        busy={cutting.loading === AUDITION}
        onStart={() => cutting.withClips(AUDITION, audition)}
      />
      <IntroChoice music={music} onChange={(patch) => dispatch(setPreferences({ music: patch }))} />
      <Dialog
        visible={guard.asking}
        title="Leave without this music?"
        message="The places that you chose will be lost."
        onClose={guard.stay}
        actions={[
          { label: 'Leave', variant: 'secondary', onPress: guard.leave },
          { label: 'Keep editing', onPress: guard.stay },
        ]}
      />
    </Screen>
  );
}
