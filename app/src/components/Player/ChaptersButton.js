import { useSelector } from 'react-redux';
import { usePlayhead } from '../../hooks/usePlayhead';
import { seekTo } from '../../services/playback/controls';
import { selectTimeline } from '../../store/nowPlaying';
import { chapterIndexAt, clockText } from '../../utils/timeline';
import { Row } from '../ui/index.js';
import { ListButton } from './ListButton';
import { ToolButton } from './ToolButton';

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
  return (
    <ListButton title="Chapters" icon="list" Trigger={ToolButton}>
      {(close) => <ChapterRows onChosen={close} />}
    </ListButton>
  );
}
