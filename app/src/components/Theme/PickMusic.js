import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MUSIC_FILE } from '#core/music/file.js';
import { colors, radius, space } from '../../theme';
import { night } from '../../theme/night';
import { AppText, Button, EmptyState, Notice, Screen } from '../ui';
import { PART_LOOKS } from './parts';
import { Waveform } from './Waveform';

const { formats, megabytes, minutes } = MUSIC_FILE;

const SONG = Array.from({ length: 44 }, (_, i) => {
  const swell = Math.sin((Math.PI * (i + 2)) / 47) ** 0.6;
  return swell * (62 + 24 * Math.sin(1.9 * i) + 14 * Math.sin(0.7 * i));
});

const PARTS = [
  { from: 0.05, to: 0.3, ...PART_LOOKS.intro },
  { from: 0.45, to: 0.55, ...PART_LOOKS.sting },
  { from: 0.73, to: 0.95, ...PART_LOOKS.outro },
];

function SongArt({ marks, children }) {
  return (
    <LinearGradient aria-hidden colors={colors.gradient} style={styles.art}>
      <Waveform heights={SONG} height={72} color={night.voiced} marks={marks} />
      <View style={styles.labels}>{children}</View>
    </LinearGradient>
  );
}

function Invitation() {
  const art = (
    <SongArt marks={PARTS}>
      {PARTS.map(({ name, color }) => (
        <AppText key={name} variant="label" color={color}>
          {name}
        </AppText>
      ))}
    </SongArt>
  );
  return (
    <EmptyState
      art={art}
      title="Your song, your show"
      message="Choose a song, and an intro, a sting and an outro are cut from it, on the beat."
    >
      <AppText variant="caption" color="muted" align="center">
        {formats}, up to {megabytes} MB and {minutes} minutes. The server reads the file and keeps
        none of it. Only the three clips stay, on this device.
      </AppText>
    </EmptyState>
  );
}

function Progress({ name, sent }) {
  const art = (
    <SongArt marks={[{ from: 0, to: sent, color: colors.onBrand }]}>
      {sent < 1 ? (
        <AppText variant="label" color="onBrand">
          {Math.floor(100 * sent)}%
        </AppText>
      ) : (
        <ActivityIndicator color={colors.onBrand} />
      )}
    </SongArt>
  );
  return (
    <View role="status" style={styles.fill}>
      <EmptyState art={art} title={sent < 1 ? 'Sending…' : 'Finding the beat…'} message={name} />
    </View>
  );
}

/** The screen until there is a track. `file` is `useThemeFile`. */
export function PickMusic({ file: { upload, error, pick, cancel }, onBack }) {
  const footer = upload ? (
    <Button block variant="secondary" label="Cancel" onPress={cancel} />
  ) : (
    <>
      {error && <Notice tone="error" message={error} />}
      <Button block icon="folder-open-outline" label="Choose a file" onPress={pick} />
    </>
  );
  return (
    <Screen title="My music" onBack={onBack} footer={footer}>
      {upload ? <Progress {...upload} /> : <Invitation />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  art: {
    alignSelf: 'stretch',
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.xl,
    borderRadius: radius.dialog,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-around' },
  fill: { flexGrow: 1 },
});
