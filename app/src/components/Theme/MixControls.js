import { StyleSheet, View } from 'react-native';
import { gainsFor } from '#core/themes.js';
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
  { clip: 'intro', label: 'Up day', spoken: 'an up day' },
  { clip: 'darkIntro', label: 'Down day', spoken: 'a down day' },
];

export function MixControls({ music, note, previewVolume, sounds, onChange }) {
  const { themeTrackId } = music;

  function setVolume({ field, part, heardWith }, volume) {
    onChange({ [field]: volume });
    const gains = gainsFor({ ...music, ...heardWith, [field]: volume });
    sounds.play(field, themeTrackId, part, gains[part]);
  }

  function setStings(stings) {
    onChange({ stings });
    if (stings) sounds.play('stings', themeTrackId, 'sting', gainsFor({ ...music, stings }).sting);
  }

  return (
    <>
      <Section title="Volume" note={note}>
        {SLIDERS.map((slider) => (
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
        <SwitchRow
          label="Follow the market"
          detail="A darker reading of the theme when the portfolio is down"
          value={music.followMarket}
          onChange={(followMarket) => onChange({ followMarket })}
        />
        {music.followMarket && (
          <View style={styles.days}>
            {DAYS.map(({ clip, label, spoken }) => (
              <Button
                key={clip}
                variant="tonal"
                label={label}
                icon={sounds.playing === clip ? 'stop' : 'play'}
                onPress={() =>
                  sounds.playing === clip
                    ? sounds.stop()
                    : sounds.play(clip, themeTrackId, clip, previewVolume)
                }
                aria-label={`${sounds.playing === clip ? 'Stop' : 'Hear'} ${spoken}`}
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
