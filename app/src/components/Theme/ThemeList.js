import { StyleSheet, View } from 'react-native';
import { NO_THEME, THEMES, themeName } from '#core/themes.js';
import { THEME_CLIPS } from '../../../assets/themes';
import { space } from '../../theme';
import { ThemeCard } from './ThemeCard';

/** With `usualId`, the list is for one portfolio, and a `value` of null means the usual theme. */
export function ThemeList({ value, usualId, volume, sounds, onChange }) {
  function choose(id) {
    onChange(id);
    if (THEME_CLIPS[id]) sounds.play(id, id, 'intro', volume);
    else sounds.stop();
  }
  const choice = (id) => ({ chosen: value === id, onChoose: () => choose(id) });

  return (
    <View role="radiogroup" aria-label="Theme" style={styles.list}>
      {usualId && (
        <ThemeCard
          name="My usual theme"
          description={`${themeName(usualId)}, as chosen in Settings`}
          {...choice(null)}
        />
      )}
      {THEMES.map(({ id, name, description }) => (
        <ThemeCard
          key={id}
          name={name}
          description={description}
          waveform={THEME_CLIPS[id].waveform}
          playing={sounds.playing === id}
          progress={sounds.progress}
          onPreview={() =>
            sounds.playing === id ? sounds.stop() : sounds.play(id, id, 'intro', volume)
          }
          {...choice(id)}
        />
      ))}
      <ThemeCard name={themeName(NO_THEME)} description="Just the voices" {...choice(NO_THEME)} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
