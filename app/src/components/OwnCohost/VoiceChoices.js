import { SPEED_RANGE, VOICES } from '#core/cohosts.js';
import { builtInWithVoice } from '../../services/cohosts/samples';
import { Portrait } from '../Cohosts/Portrait';
import { PercentSlider } from '../PercentSlider';
import { Row, Section } from '../ui';
import { Tiles } from './Tiles';

const OPTIONS = VOICES.map(({ id, name, accent, gender }) => ({
  id,
  name: `${name}, ${accent} ${gender}`,
  caption: name,
  art: <Portrait cohost={builtInWithVoice(id)} size={40} />,
}));

function paceText(speed) {
  const percent = Math.round(100 * Math.abs(speed - 1));
  return percent === 0 ? 'Natural' : `${percent}% ${speed > 1 ? 'faster' : 'slower'}`;
}

function VoiceTiles({ note, ...tiles }) {
  return (
    <>
      <Row label={tiles.label} value={note} />
      <Tiles options={OPTIONS} {...tiles} />
    </>
  );
}

export function VoiceChoices({ voice, onChange }) {
  const { blend = { id: voice.id, weight: 0 } } = voice;
  const [first, second] = [voice.id, blend.id].map(builtInWithVoice);
  const share = Math.round(100 * blend.weight);
  const setVoices = (id, blendId) => onChange({ ...voice, id, blend: { ...blend, id: blendId } });

  // Choosing the other place's voice swaps the two.
  return (
    <Section title="Voice">
      <VoiceTiles
        label="First voice"
        note={`${first.accent} accent`}
        value={voice.id}
        onChange={(id) => setVoices(id, id === blend.id ? voice.id : blend.id)}
      />
      <VoiceTiles
        label="Second voice"
        value={blend.id}
        onChange={(id) => setVoices(id === voice.id ? blend.id : voice.id, id)}
      />
      <PercentSlider
        label="Blend"
        text={`${100 - share}% ${first.name}, ${share}% ${second.name}`}
        value={blend.weight}
        onChange={(weight) => onChange({ ...voice, blend: { ...blend, weight } })}
      />
      <PercentSlider
        {...SPEED_RANGE}
        label="Pace"
        text={paceText(voice.speed)}
        value={voice.speed}
        onChange={(speed) => onChange({ ...voice, speed })}
      />
    </Section>
  );
}
