import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sayName, speakText } from '#core/speech/index.js';
import { RESPELLINGS } from '#core/speech/pronunciation.js';
import { toPhonemes } from '../server/voices/model/phonemes.js';
import { marketFile, needsRecordings } from './testing/market.js';

const recorded = () => JSON.parse(readFileSync(marketFile('wide.json'), 'utf8'));
const UNSAID = /[^\p{L} ,.?!:;'-]|\b[A-Z]{2,}\b/u;

test(
  'every recorded instrument has a spoken name with no ticker or legal form in it',
  needsRecordings,
  () => {
    for (const instrument of recorded().instruments) {
      const { text, spoken } = sayName(instrument);
      assert.ok(text.includes(instrument.symbol), text);
      assert.doesNotMatch(spoken, UNSAID);
      assert.doesNotMatch(spoken, /[.,]|\b(?:Inc|Corp|Corporation|Ltd|Limited|plc|Tbk)\b/);
    }
  },
);

test('every recorded headline and source can be read', needsRecordings, () => {
  const { instruments, news } = recorded();
  for (const text of news.flatMap(({ headline, source }) => [headline, source])) {
    assert.doesNotMatch(speakText(text, { instruments }), UNSAID);
  }
});

test('names and letters that the phonemizer gets wrong come out right', async () => {
  for (const [spoken, sound] of [
    ['Nike', /^nˈaɪki$/],
    ['Uber', /^ˈuːb/],
    ['Ethereum', /^ɪθˈ/],
    ['Airbnb', /bˈiː ˈɛn bˈiː$/],
    ['Nestle', /leɪ$/],
    ['at nine A M', /ˈeɪ ˈɛm$/],
    ['S A P', /^ˈɛs ˈeɪ pˈiː$/],
    ['at the close', /z$/],
  ]) {
    for (const voice of ['af_heart', 'bf_emma'])
      assert.match(await toPhonemes(spoken, voice), sound);
  }
});

test('no respelling is itself read as a string of letters', async () => {
  for (const [name, spelling] of RESPELLINGS) {
    const stresses = (await toPhonemes(name, 'af_heart')).match(/ˈ/g).length;
    assert.ok(stresses <= spelling.split(/[ -]/).length, name);
  }
});
