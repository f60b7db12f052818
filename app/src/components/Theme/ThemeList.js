import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DEFAULT_MUSIC, NO_THEME, OWN_THEME, THEMES, themeName } from '#core/themes.js';
import { THEME_WAVEFORMS } from '../../../assets/themes';
import { useThemeMusic } from '../../hooks/useThemeMusic';
import { setPreferences } from '../../services/library/edits';
import { chooseTheme, removeOwnMusic } from '../../services/music/ownMusic';
import { soundOf } from '../../services/music/sounds';
import { selectPreferences } from '../../store/librarySlice';
import { selectOwnMusic } from '../../store/ownMusicSlice';
import { space } from '../../theme';
import { AddOwnMusic, OwnMusicOptions } from './OwnMusicOptions';
import { IntroChoice, RemixControls } from './RemixControls';
import { ThemeCard } from './ThemeCard';

/** Chooses the usual theme or, given a `portfolio`, its own. There, null means the usual one. */
export function ThemeList({ portfolio, sounds, onPickFile }) {
  const dispatch = useDispatch();
  const { music: usual } = useSelector(selectPreferences);
  const own = useSelector(selectOwnMusic);
  const { theme, cohosts, previewVolume } = useThemeMusic(portfolio?.id);
  const value = portfolio ? (portfolio.themeTrackId ?? null) : usual.themeTrackId;

  function introOf(themeTrackId, patch) {
    const clips = themeTrackId === OWN_THEME ? own.clips : undefined;
    return soundOf({ music: { ...usual, ...patch, themeTrackId }, clips }, 'intro');
  }

  function choose(id, heard) {
    dispatch(chooseTheme(portfolio?.id, id));
    if (heard) sounds.play(id, introOf(id), previewVolume);
    else sounds.stop();
  }

  function remix(patch) {
    dispatch(setPreferences({ music: patch }));
    sounds.play(value, introOf(value, patch), previewVolume);
  }

  function setIntro(patch) {
    dispatch(setPreferences({ music: patch }));
    sounds.audition({ ...theme, music: { ...theme.music, ...patch } }, cohosts);
  }

  function removeOwn() {
    choose(portfolio ? null : DEFAULT_MUSIC.themeTrackId);
    dispatch(removeOwnMusic());
  }

  const cardOf = (id, waveform) => ({
    name: id === null ? 'My usual theme' : themeName(id),
    chosen: value === id,
    onChoose: () => choose(id, Boolean(waveform)),
    waveform,
    playing: sounds.playing === id,
    progress: sounds.progress,
    onPreview: () => sounds.toggle(id, introOf(id), previewVolume),
  });
  const introChoice = <IntroChoice music={theme.music} onChange={setIntro} />;

  return (
    <View style={styles.list}>
      {!own && <AddOwnMusic onPress={onPickFile} />}
      <View role="radiogroup" aria-label="Theme" style={styles.list}>
        {portfolio && (
          <ThemeCard
            {...cardOf(null)}
            description={`${themeName(usual.themeTrackId)}, as chosen in Settings`}
          />
        )}
        {own && (
          <ThemeCard {...cardOf(OWN_THEME, own.waveform)} description={own.name}>
            {introChoice}
            <OwnMusicOptions name={own.name} onReplace={onPickFile} onRemove={removeOwn} />
          </ThemeCard>
        )}
        {THEMES.map((builtIn) => (
          <ThemeCard
            key={builtIn.id}
            {...cardOf(builtIn.id, THEME_WAVEFORMS[builtIn.id])}
            description={builtIn.description}
          >
            <RemixControls theme={builtIn} music={usual} onChange={remix} />
            {introChoice}
          </ThemeCard>
        ))}
        <ThemeCard {...cardOf(NO_THEME)} description="Just the voices" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
