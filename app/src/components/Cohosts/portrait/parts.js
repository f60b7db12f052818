import { CLOTHES } from './clothes';
import { EXTRAS, FACES, head, neck, SKINS } from './faces';
import { HAIR, HAIR_COLORS } from './hair';

/** A portrait maps each part to one of its options. Both kinds of key are stored and synced. */
export const PARTS = {
  hair: { name: 'Hair', options: HAIR },
  hairColor: { name: 'Hair colour', short: 'Dye', options: HAIR_COLORS },
  skin: { name: 'Skin', options: SKINS },
  face: { name: 'Face', options: FACES },
  extra: { name: 'Extra', options: EXTRAS },
  clothes: { name: 'Top', options: CLOTHES },
};

const mapParts = (valueOf) =>
  Object.fromEntries(
    Object.entries(PARTS).map(([part, { options }], at) => [part, valueOf({ part, options, at })]),
  );

const portraitOf = (...ids) => mapParts(({ at }) => ids[at]);

export const BUILT_IN_PORTRAITS = {
  nora: portraitOf('curls', 'plum', 'bronze', 'warm', 'hoops', 'blazer'),
  marcus: portraitOf('bald', 'grey', 'deep', 'beard', 'none', 'braces'),
  bella: portraitOf('ponytail', 'blond', 'peach', 'lashes', 'pearls', 'stripes'),
  theo: portraitOf('cap', 'brown', 'tan', 'keen', 'headset', 'varsity'),
  priya: portraitOf('long', 'black', 'amber', 'calm', 'roundGlasses', 'top'),
  emma: portraitOf('bob', 'red', 'porcelain', 'wry', 'none', 'turtleneck'),
  felix: portraitOf('quiff', 'brown', 'sand', 'moustache', 'none', 'scarf'),
  george: portraitOf('parting', 'white', 'rose', 'lined', 'squareGlasses', 'bowTie'),
};

export const randomPortrait = () =>
  mapParts(({ options }) => {
    const ids = Object.keys(options);
    return ids[Math.floor(Math.random() * ids.length)];
  });

/** The ground colour, and shapes from back to front. A later release's option draws as the first. */
export function drawingOf(portrait) {
  const { hair, hairColor, skin, face, extra, clothes } = mapParts(({ part, options }) => {
    const ids = Object.keys(options);
    return options[ids.includes(portrait[part]) ? portrait[part] : ids[0]];
  });
  const layers = [
    hair.back?.(hairColor) ?? [],
    clothes.under,
    neck(skin),
    clothes.over,
    head(skin),
    hair.front(hairColor),
    face.shapes(hairColor.brow),
    extra.shapes,
  ];
  return { ground: clothes.ground, shapes: layers.flat() };
}
