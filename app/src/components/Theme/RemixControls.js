import { remixOf } from '#core/built-in-themes.js';
import { introSeconds } from '#core/themes.js';
import { AppText, Segments, SwitchRow } from '../ui';

const optionOf = (value) => ({ value, label: value[0].toUpperCase() + value.slice(1) });

function Choice(segments) {
  return (
    <>
      <AppText variant="label">{segments.label}</AppText>
      <Segments {...segments} />
    </>
  );
}

/** The lead and drums of the built-in `theme`. `onChange` gets the fields of `music` to change. */
export function RemixControls({ theme, music, onChange }) {
  const remix = remixOf(music, theme);
  const change = (patch) =>
    onChange({ remixes: { ...music.remixes, [theme.id]: { ...remix, ...patch } } });
  return (
    <>
      <Choice
        label="Lead instrument"
        options={theme.leads.map(optionOf)}
        value={remix.lead}
        onChange={(lead) => change({ lead })}
      />
      <SwitchRow label="Drums" value={remix.drums} onChange={(drums) => change({ drums })} />
    </>
  );
}

export function IntroChoice({ music, onChange }) {
  const options = ['short', 'full'].map((introLength) => ({
    ...optionOf(introLength),
    detail: `${Math.round(introSeconds({ ...music, introLength }))} seconds`,
  }));
  return (
    <Choice
      label="Intro before the voices"
      options={options}
      value={music.introLength}
      onChange={(introLength) => onChange({ introLength })}
    />
  );
}
