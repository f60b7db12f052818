import { StyleSheet, View } from 'react-native';
import { gainsFor } from '#core/themes.js';
import { soundOf } from '../../services/music/sounds';
import { space } from '../../theme';
import { Button, Section, SwitchRow } from '../ui';
import { VolumeSlider } from './VolumeSlider';

/** Each slider plays the `part` that it sets. All music is heard on an intro at full volume. */
const SLIDERS = [
  { field: 'musicVolume', label: 'All music', part: 'intro', heardWith: { introVolume: 1 } },
  { field: 'introVolume', label: 'Intro volume', part: 'intro' },
  { field: 'outroVolume', label: 'Outro volume', part: 'outro' },
  { field: 'bedVolume', label: 'Bed volume', part: 'bed', detail: 'Quiet music under the voices' },
];

const DAYS = [
  { reading: 'bright', label: 'Up day', spoken: 'an up day' },
  { reading: 'dark', label: 'Down day', spoken: 'a down day' },
];

/** Own music has no bed and no darker reading, so with it their controls are left out. */
export function MixControls({ theme, note, previewVolume, sounds, onChange }) {
  const { music, clips } = theme;
  const sliders = SLIDERS.filter(({ part }) => !clips || clips[part]);

  function setVolume({ field, part, heardWith }, volume) {
    onChange({ [field]: volume });
    const gains = gainsFor({ ...music, ...heardWith, [field]: volume });
    sounds.adjust(field, soundOf(theme, part), gains[part]);
  }

  function setStings(stings) {
    onChange({ stings });
    if (stings)
      sounds.play('stings', soundOf(theme, 'sting'), gainsFor({ ...music, stings }).sting);
  }

  return (
    <>
      <Section title="Volume" note={note}>
        {sliders.map((slider) => (
          <VolumeSlider
            key={slider.field}
            label={slider.label}
            detail={slider.detail}
            value={music[slider.field]}
            onChange={(volume) => setVolume(slider, volume)}
          />
        ))}
      </Section>
      <Section title="During the show" note={note}>
        <SwitchRow
          label="Stings"
          detail="A few notes between chapters"
          value={music.stings}
          onChange={setStings}
        />
        {!clips && (
          <SwitchRow
            label="Follow the market"
            detail="A darker reading of the theme when the portfolio is down"
            value={music.followMarket}
            onChange={(followMarket) => onChange({ followMarket })}
          />
        )}
        {!clips && music.followMarket && (
          <View style={styles.days}>
            {DAYS.map(({ reading, label, spoken }) => (
              <Button
                key={reading}
                variant="tonal"
                label={label}
                icon={sounds.playing === reading ? 'stop' : 'play'}
                onPress={() =>
                  sounds.toggle(reading, soundOf(theme, 'intro', reading), previewVolume)
                }
                aria-label={`${sounds.playing === reading ? 'Stop' : 'Hear'} ${spoken}`}
                style={styles.day}
              />
            ))}
          </View>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.sm },
  day: { flexGrow: 1 },
});
