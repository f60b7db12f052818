import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BEATS, DEFAULT_COHOST_IDS, MANNERS, VOICES } from '#core/cohosts.js';
import { deleteOwnCohost, listOwnCohosts, saveOwnCohost } from '#core/library/cohosts.js';
import { setSayAs } from '#core/library/holdings.js';
import { listNotices } from '#core/library/notices.js';
import * as portfolios from '#core/library/portfolios.js';
import { readPreferences } from '#core/library/preferences.js';
import { write } from '#core/library/registers.js';
import { settleNotice } from '#core/library/settle.js';
import { deleteShare, listShares, saveShare } from '#core/library/shares.js';
import { listPortfolios } from '#core/library/views.js';
import { DEFAULT_MUSIC, musicFor } from '#core/themes.js';
import { cycleEach, DAY } from './testing/devices.js';
import { linkedPair } from './testing/linked-pair.js';

test('a name, a place, a theme, a cost method and each music field merge apart', async (t) => {
  const { a, b, clock } = await linkedPair(t);
  const id = a.idOf('Tech');
  a.edit(portfolios.renamePortfolio, id, 'Chips');
  a.edit(portfolios.setCostMethod, id, 'fifo');
  a.edit(setSayAs, a.row('Chips', 'AAPL').id, 'the fruit');
  a.prefer({ music: { bedVolume: 0.3 } });
  clock.now += 1000;
  b.create('Other');
  b.edit(portfolios.movePortfolio, id, 1);
  b.edit(portfolios.setPortfolioTheme, id, 'none');
  b.prefer({ music: { stings: false }, talk: 'chatty' });
  await cycleEach(a, b, a);
  const { name, themeTrackId } = listPortfolios(a.library)[1];
  const { costMethod, sayAs } = b.row('Chips', 'AAPL');
  assert.deepEqual([name, themeTrackId, costMethod, sayAs], ['Chips', 'none', 'fifo', 'the fruit']);
  const { music, talk } = a.preferences();
  assert.deepEqual([music.bedVolume, music.stings, talk], [0.3, false, 'chatty']);
  assert.deepEqual(listNotices(a.library), []);
});

test('both rename one portfolio: both are told, and either can settle it', async (t) => {
  const { a, b, clock } = await linkedPair(t);
  a.edit(portfolios.renamePortfolio, a.idOf('Tech'), 'Chips');
  clock.now += 1000;
  b.edit(portfolios.renamePortfolio, b.idOf('Tech'), 'Growth');
  await cycleEach(a, b, a);
  const [{ id, message, other }] = listNotices(a.library);
  assert.deepEqual([message, other], ['Two devices changed the name of Growth.', 'Chips']);
  b.edit(settleNotice, id, 'other');
  await cycleEach(b, a);
  assert.deepEqual([Object.keys(a.sees()), listNotices(a.library)], [['Chips'], []]);
});

test('a device that missed forty edits of one setting is not in conflict with them', async (t) => {
  const { a, b } = await linkedPair(t);
  a.prefer({ music: { bedVolume: 1 } });
  await cycleEach(a, b);
  for (let step = 1; step <= 40; step += 1) a.prefer({ music: { bedVolume: step / 100 } });
  await cycleEach(a, b);
  assert.deepEqual([b.preferences().music.bedVolume, listNotices(b.library)], [0.4, []]);
});

test('a theme or cohost from a later release plays the default, and the choice is kept', async (t) => {
  const { a, b, clock } = await linkedPair(t);
  a.library = write(a.library, 'preferences', 'music.themeTrackId', 'polka', clock.now);
  a.edit(portfolios.setPortfolioTheme, a.idOf('Tech'), 'polka');
  a.prefer({ cohostIds: ['zelda', DEFAULT_COHOST_IDS[1]] });
  await cycleEach(a, b);
  b.prefer({ music: { bedVolume: 0.5 } });
  const { music, cohostIds } = b.preferences();
  assert.deepEqual(musicFor(music, listPortfolios(b.library)[0]), {
    ...DEFAULT_MUSIC,
    bedVolume: 0.5,
  });
  assert.deepEqual(cohostIds, DEFAULT_COHOST_IDS);
  await cycleEach(b, a);
  const { preferences } = a.library;
  assert.deepEqual(
    [preferences['music.themeTrackId'].value, preferences.cohostIds.value[0]],
    ['polka', 'zelda'],
  );
});

test('own cohosts and share codes reach the other device, which can remove them', async (t) => {
  const { a, b, clock } = await linkedPair(t);
  const voice = { id: VOICES[0].id, speed: 1, blend: { id: VOICES[1].id, weight: 0.5 } };
  a.edit(saveOwnCohost, {
    id: 'own-1',
    name: 'Sam',
    portrait: {},
    voice,
    manner: MANNERS[0].id,
    beat: BEATS[0].id,
  });
  a.prefer({ cohostIds: ['own-1', DEFAULT_COHOST_IDS[1]] });
  const expiresAt = new Date(clock.now + 30 * DAY).toISOString();
  const share = { code: 'ABCDEFGH', token: 'secret', portfolioId: a.idOf('Tech'), expiresAt };
  a.edit(saveShare, share);
  await cycleEach(a, b);
  const lead = ({ library }) =>
    readPreferences(library.preferences, listOwnCohosts(library.cohosts)).cohostIds[0];
  assert.deepEqual([lead(b), listShares(b.library, clock.now)], ['own-1', [share]]);
  assert.deepEqual(listShares(b.library, clock.now + 31 * DAY), []);
  b.edit(deleteOwnCohost, 'own-1');
  b.edit(deleteShare, share.code);
  await cycleEach(b, a);
  assert.deepEqual([lead(a), listShares(a.library, clock.now)], [DEFAULT_COHOST_IDS[0], []]);
});
