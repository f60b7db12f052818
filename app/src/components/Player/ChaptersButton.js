import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePlayhead } from '../../hooks/usePlayhead';
import { seekTo } from '../../services/playback/playback';
import { selectTimeline } from '../../store/nowPlaying';
import { chapterIndexAt, clockText } from '../../utils/timeline';
import { Dialog, IconButton, Row } from '../ui/index.js';

function ChapterRows({ onChosen }) {
  const { chapters } = useSelector(selectTimeline);
  const current = usePlayhead((ms) => chapterIndexAt(chapters, ms));
  return chapters.map(({ index, title, startMs, voiced }, i) => (
    <Row
      key={index}
      icon={i === current ? 'volume-high' : 'play-outline'}
      label={title}
      value={voiced ? clockText(startMs) : 'Soon'}
      aria-current={i === current}
      chevron={false}
      disabled={!voiced}
      onPress={() => {
        seekTo(startMs);
        onChosen();
      }}
    />
  ));
}

export function ChaptersButton() {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="list"
        size={24}
        color="onBrand"
        label="Chapters"
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <Dialog
        visible={open}
        title="Chapters"
        onClose={close}
        actions={[{ label: 'Close', variant: 'secondary', onPress: close }]}
      >
        <View>
          <ChapterRows onChosen={close} />
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 52 },
});
