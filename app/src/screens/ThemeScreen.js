import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DEFAULT_MUSIC, musicFor, NO_THEME, themeName } from '#core/themes.js';
import { PREVIEWS } from '../../assets/previews';
import { THEME_CLIPS } from '../../assets/themes';
import { MixControls } from '../components/Theme/MixControls';
import { ThemeList } from '../components/Theme/ThemeList';
import { AppText, Button, Row, Screen, Section } from '../components/ui';
import { useThemeSounds } from '../hooks/useThemeSounds';
import { keepSounds } from '../services/platform/keepSounds';
import { setPortfolioTheme, setPreferences } from '../services/library/edits';
import { selectPortfolios, selectPreferences } from '../store/librarySlice';

const CLIPS = ['intro', 'outro', 'sting', 'darkIntro', 'bed'].flatMap((clip) =>
  Object.values(THEME_CLIPS).map((clips) => clips[clip]),
);

export default function ThemeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { music: usual, cohostIds } = useSelector(selectPreferences);
  const portfolios = useSelector(selectPortfolios);
  const portfolio = portfolios.find(({ id }) => id === route.params?.portfolioId);
  const music = musicFor(usual, portfolio);
  const sounds = useThemeSounds();
  useEffect(() => keepSounds([...CLIPS, ...cohostIds.map((id) => PREVIEWS[id])]), [cohostIds]);

  const setMusic = (patch) => dispatch(setPreferences({ music: patch }));
  const chooseTheme = (themeTrackId) =>
    portfolio
      ? dispatch(setPortfolioTheme(portfolio.id, themeTrackId))
      : setMusic({ themeTrackId });
  // A preview that was asked for is heard even while all music is off.
  const previewVolume = music.musicVolume || DEFAULT_MUSIC.musicVolume;
  const auditioning = sounds.playing === 'audition';

  const footer = (
    <>
      <Button
        block
        label={auditioning ? 'Stop' : 'Hear it with my cohosts'}
        icon={auditioning ? 'stop' : 'headset-outline'}
        onPress={
          auditioning ? sounds.stop : () => sounds.audition('audition', { music, cohostIds })
        }
      />
      <AppText variant="caption" color="muted" align="center">
        Changes apply from the next briefing.
      </AppText>
    </>
  );

  return (
    <Screen title="Theme music" onBack={navigation.goBack} footer={footer}>
      {portfolio && (
        <AppText>
          Give <AppText variant="label">{portfolio.name}</AppText> a theme of its own, and know it
          by its sound in Radio Mode.
        </AppText>
      )}
      <ThemeList
        value={portfolio ? (portfolio.themeTrackId ?? null) : usual.themeTrackId}
        usualId={portfolio && usual.themeTrackId}
        volume={previewVolume}
        sounds={sounds}
        onChange={chooseTheme}
      />
      {music.themeTrackId !== NO_THEME && (
        <MixControls
          music={music}
          note={portfolio && 'Shared by all your portfolios.'}
          previewVolume={previewVolume}
          sounds={sounds}
          onChange={setMusic}
        />
      )}
      {!portfolio && portfolios.length > 0 && (
        <Section title="A theme for each portfolio" note="In Radio Mode, know each by its sound.">
          {portfolios.map(({ id, name, themeTrackId }) => (
            <Row
              key={id}
              label={name}
              value={themeTrackId ? themeName(themeTrackId) : 'Usual theme'}
              onPress={() => navigation.push('Theme', { portfolioId: id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
