/**
 * `leads` are the instruments that can play the tune, the usual one first. `drums` is whether they
 * usually play. `introSeconds` is how long the full intro plays alone: just past its last chord.
 */
export const THEMES = [
  {
    id: 'newsroom',
    name: 'Newsroom',
    description: 'A fanfare over racing strings',
    leads: ['brass', 'guitar', 'piano'],
    drums: true,
    introSeconds: 9,
  },
  {
    id: 'lofi',
    name: 'Lo-fi',
    description: 'Soft electric piano, lazy and warm',
    leads: ['vibes', 'guitar', 'flute'],
    drums: true,
    introSeconds: 7.5,
  },
  {
    id: 'jazz',
    name: 'Jazz club',
    description: 'Walking bass and swing',
    leads: ['saxophone', 'vibes', 'guitar'],
    drums: true,
    introSeconds: 7.7,
  },
  {
    id: 'acoustic',
    name: 'Acoustic',
    description: 'Picked guitars on an open road',
    leads: ['fiddle', 'harmonica', 'banjo'],
    drums: true,
    introSeconds: 8,
  },
  {
    id: 'synth',
    name: 'Night drive',
    description: 'Pulsing synthesisers after dark',
    leads: ['synth', 'saxophone', 'guitar'],
    drums: true,
    introSeconds: 9.5,
  },
  {
    id: 'piano',
    name: 'Piano',
    description: 'A quiet waltz',
    leads: ['piano', 'cello', 'celesta'],
    drums: false,
    introSeconds: 8.3,
  },
  {
    id: 'funk',
    name: 'Funk',
    description: 'Slap bass and clavinet',
    leads: ['horns', 'organ', 'synth'],
    drums: true,
    introSeconds: 10.5,
  },
  {
    id: 'bossa',
    name: 'Bossa nova',
    description: 'Nylon guitar by the sea',
    leads: ['flute', 'saxophone', 'piano'],
    drums: true,
    introSeconds: 8.6,
  },
];

export const READINGS = ['bright', 'dark'];

export const PARTS = ['intro', 'bed', 'sting', 'outro'];

export const themeById = (id) => THEMES.find((theme) => theme.id === id);

/** How the listener has `theme` played: `{lead, drums}`. */
export function remixOf({ remixes }, theme) {
  const { lead = theme.leads[0], drums = theme.drums } = remixes?.[theme.id] ?? {};
  return { lead, drums };
}

/** The name of one recording of a theme. The lead rests during the bed. */
export const recordingName = (themeId, { reading, part, lead, drums }) =>
  [themeId, reading, part, part !== 'bed' && lead, drums && 'drums'].filter(Boolean).join('-');

/** Every `{reading, part, lead, drums}` of which `theme` has a recording. */
export const variantsOf = ({ leads }) =>
  READINGS.flatMap((reading) =>
    PARTS.flatMap((part) =>
      (part === 'bed' ? leads.slice(0, 1) : leads).flatMap((lead) =>
        [true, false].map((drums) => ({ reading, part, lead, drums })),
      ),
    ),
  );

/** The app plays the dark reading only to show how a down day opens. */
export const isInApp = ({ reading, part }) => reading === 'bright' || part === 'intro';
