import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NO_THEME, themeName } from '#core/themes.js';
import { AuditionButton } from '../components/Theme/AuditionButton';
import { MixControls } from '../components/Theme/MixControls';
import { ThemeList } from '../components/Theme/ThemeList';
import { AppText, Notice, Row, Screen, Section } from '../components/ui';
import { useThemeMusic } from '../hooks/useThemeMusic';
import { useThemeSounds } from '../hooks/useThemeSounds';
import { setPreferences } from '../services/library/edits';
import { keepThemeSounds } from '../services/music/sounds';
import { selectPortfolios } from '../store/librarySlice';

export default function ThemeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const portfolios = useSelector(selectPortfolios);
  const portfolio = portfolios.find(({ id }) => id === route.params?.portfolioId);
  const { theme, cohosts, previewVolume } = useThemeMusic(portfolio?.id);
  const { music, notice } = theme;
  const sounds = useThemeSounds();
  useEffect(() => keepThemeSounds(music, cohosts), [music, cohosts]);

  const footer = (
    <>
      <AuditionButton block sounds={sounds} onStart={() => sounds.audition(theme, cohosts)} />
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
      {notice && <Notice message={`${notice} Choose the file here too, to hear it.`} />}
      <ThemeList
        portfolio={portfolio}
        sounds={sounds}
        onPickFile={() => navigation.navigate('MyMusic', { portfolioId: portfolio?.id })}
      />
      {music.themeTrackId !== NO_THEME && (
        <MixControls
          theme={theme}
          note={portfolio && 'Shared by all your portfolios.'}
          previewVolume={previewVolume}
          sounds={sounds}
          onChange={(patch) => dispatch(setPreferences({ music: patch }))}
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
