import assert from 'node:assert/strict';
import { test } from 'node:test';
import { remixOf, themeById } from './built-in-themes.js';
import { DEFAULT_MUSIC, gainsFor, gapsFor, musicFor, musicSchema, readingFor } from './themes.js';

const refusalOf = (music) => musicSchema.safeParse(music).error.issues[0].message;

test('every field is optional', () => {
  assert.deepEqual(musicSchema.parse({}), DEFAULT_MUSIC);
  assert.deepEqual(musicSchema.parse({ bedVolume: 1 }), { ...DEFAULT_MUSIC, bedVolume: 1 });
});

test('an unknown theme is named, with the choices', () => {
  assert.match(refusalOf({ themeTrackId: 'polka' }), /unknown theme "polka".*newsroom.*none/);
});

test('a volume that is out of range, or not a number, is named', () => {
  for (const field of ['musicVolume', 'introVolume', 'outroVolume', 'bedVolume']) {
    for (const volume of [-0.01, 1.01, 80, '0.5', null]) {
      const expected = `${field} must be a number from 0 to 1, not ${JSON.stringify(volume)}`;
      assert.equal(refusalOf({ [field]: volume }), expected);
    }
  }
});

test('a deeply nested value is refused like any other', () => {
  const nested = JSON.parse('['.repeat(50_000) + ']'.repeat(50_000));
  assert.match(refusalOf({ themeTrackId: nested }), /^unknown theme/);
  assert.match(refusalOf({ bedVolume: nested }), /^bedVolume must be a number/);
});

test('only a down day is dark, and only when following the market', () => {
  const readings = (followMarket) =>
    ['up', 'flat', 'down', undefined].map((mood) => readingFor({ followMarket }, mood));
  assert.deepEqual(readings(true), ['bright', 'bright', 'dark', 'bright']);
  assert.deepEqual(readings(false), ['bright', 'bright', 'bright', 'bright']);
});

test('musicVolume scales every part', () => {
  const [full, half] = [1, 0.5].map((musicVolume) =>
    gainsFor({ ...DEFAULT_MUSIC, bedVolume: 1, musicVolume }),
  );
  for (const part of ['intro', 'bed', 'sting', 'outro']) assert.equal(half[part] / full[part], 0.5);
});

test('music that cannot be heard leaves no dead air', () => {
  const bare = gapsFor({ ...DEFAULT_MUSIC, themeTrackId: 'none' });
  assert.ok(bare.start < 0.5 && bare.chapter < 1 && bare.end < 1.5);
  assert.deepEqual(gapsFor({ ...DEFAULT_MUSIC, musicVolume: 0 }), bare);
  assert.deepEqual(gapsFor({ ...DEFAULT_MUSIC, introVolume: 0 }), {
    ...gapsFor(DEFAULT_MUSIC),
    start: bare.start,
  });
});

test("a portfolio's own theme, None included, replaces the theme and nothing else", () => {
  const music = { ...DEFAULT_MUSIC, bedVolume: 0.3 };
  for (const themeTrackId of ['jazz', 'none']) {
    assert.deepEqual(musicFor(music, { themeTrackId }), { ...music, themeTrackId });
  }
  assert.deepEqual(musicFor(music, { themeTrackId: null }), music);
  assert.deepEqual(musicFor(music, undefined), music);
});

test('a theme synced from a later release plays as the default', () => {
  assert.equal(musicFor(DEFAULT_MUSIC, { themeTrackId: 'polka' }).themeTrackId, 'newsroom');
});

test('the first word comes at 2.5 s, unless the listener asks for the full intro', () => {
  const startOf = (music) => gapsFor(musicSchema.parse(music)).start;
  assert.equal(startOf({}), 2.5);
  assert.equal(startOf({ themeTrackId: 'own' }), 2.5);
  assert.equal(startOf({ themeTrackId: 'funk', introLength: 'full' }), 10.5);
  assert.equal(startOf({ themeTrackId: 'own', introLength: 'full' }), 8);
});

test('each theme keeps its own remix, and a lead that it lacks is named', () => {
  const music = musicSchema.parse({ remixes: { jazz: { lead: 'vibes' }, funk: { drums: false } } });
  assert.deepEqual(
    ['jazz', 'funk', 'piano'].map((id) => remixOf(music, themeById(id))),
    [
      { lead: 'vibes', drums: true },
      { lead: 'horns', drums: false },
      { lead: 'piano', drums: false },
    ],
  );
  assert.equal(
    refusalOf({ remixes: { jazz: { lead: 'banjo' } } }),
    'unknown lead "banjo"; choose from saxophone, vibes, guitar',
  );
});
