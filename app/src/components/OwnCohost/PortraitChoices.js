import { useState } from 'react';
import { Portrait } from '../Cohosts/Portrait';
import { PARTS, randomPortrait } from '../Cohosts/portrait/parts';
import { Button, Section, Segments } from '../ui';
import { Tiles } from './Tiles';

// Six tabs share a small phone's width, at large text too.
const TABS = Object.entries(PARTS).map(([value, { name, short = name }]) => ({
  value,
  name,
  label: short,
}));

export function PortraitChoices({ portrait, onChange }) {
  const [part, setPart] = useState(TABS[0].value);
  const wearing = (id) => ({ ...portrait, [part]: id });
  const options = Object.entries(PARTS[part].options).map(([id, { name }]) => ({
    id,
    name,
    art: <Portrait cohost={{ portrait: wearing(id) }} size={58} />,
  }));
  const shuffle = (
    <Button
      variant="text"
      icon="shuffle"
      label="Shuffle"
      onPress={() => onChange(randomPortrait())}
    />
  );
  return (
    <Section bare title="Portrait" action={shuffle}>
      <Segments plain label="Part of the portrait" options={TABS} value={part} onChange={setPart} />
      <Tiles
        label={PARTS[part].name}
        options={options}
        value={portrait[part]}
        onChange={(id) => onChange(wearing(id))}
      />
    </Section>
  );
}
