import { COHOSTS, ownCohostSchema } from '#core/cohosts.js';
import { BUILT_IN_PORTRAITS, drawingOf, PARTS } from './parts';

test.each(COHOSTS)('$name is drawn from known parts', ({ id }) => {
  for (const [part, { options }] of Object.entries(PARTS)) {
    expect(Object.keys(options)).toContain(BUILT_IN_PORTRAITS[id][part]);
  }
});

test.each(Object.entries(PARTS))(
  'each %s can be saved, and looks different',
  (part, { options }) => {
    const drawings = Object.keys(options).map((id) =>
      JSON.stringify(drawingOf(ownCohostSchema.shape.portrait.parse({ [part]: id }))),
    );
    expect(new Set(drawings).size).toBe(drawings.length);
  },
);

test("a later release's parts and options leave the rest of a portrait as it is", () => {
  const known = { skin: 'deep', clothes: 'scarf' };
  const later = { ...known, hair: 'mohawk', face: 'constructor', hat: 'beret' };
  expect(drawingOf(later)).toEqual(drawingOf(known));
});
