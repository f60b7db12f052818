import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planShow } from '../show.js';
import { NOW, portfolioOf, quoteOf, requestOf, scriptOf, wordingsOf } from '../testing/requests.js';

const request = portfolioOf(12);
const lastOptions = ({ beats, orders }) =>
  orders.at(-1).map((id) => ({ id: beats.find((beat) => beat.id === id).options.at(-1).id }));
const authorsOf = (segments) => [...new Set(segments.map(({ author }) => author))].sort();
const alternates = (segments) =>
  segments.every(({ speaker }, at) => speaker !== segments[at - 1]?.speaker);

test('an offer holds no name, figure or headline, and the opening and the close are not offered', () => {
  const show = planShow(request, { now: NOW, seed: 1 });
  const offered = show.chapters.filter(({ index }) => {
    const offer = show.offer(index);
    for (const { text } of offer?.beats.flatMap(({ options }) => options) ?? []) {
      assert.doesNotMatch(text.replace('52-week', ''), /\d|Foods|Motors|Ohio|Example/);
    }
    show.perform(index);
    return offer;
  });
  assert.ok(offered.length >= 5);
  assert.ok(offered.every(({ kind }) => ['mover', 'news', 'compare'].includes(kind)));
});

test("a model's choice changes the wording, and turns still alternate", () => {
  const { segments, text } = scriptOf(request, {
    choose: (offer) => ({ lines: lastOptions(offer) }),
  });
  assert.notEqual(text, scriptOf(request).text);
  assert.deepEqual(authorsOf(segments), ['arranged', 'code']);
  assert.ok(alternates(segments));
});

test('a model that gives one cohost every line does not get a monologue', () => {
  const choose = ({ beats, speaker }) => ({
    lines: beats.map(({ options }) => options.find((option) => option.speaker === speaker) ?? {}),
  });
  const FACTS = [/52.week/, /market cap|valued|values/, /earn/, /Ohio/];
  for (let seed = 0; seed < 5; seed += 1) {
    for (const { text } of scriptOf(portfolioOf(6, { length: 'long' }), { seed, choose })
      .segments) {
      assert.ok(FACTS.filter((fact) => fact.test(text)).length <= 2, text);
    }
  }
});

test('a term is explained whichever wording the model takes', () => {
  const vix = quoteOf('^VIX', 'CBOE Volatility Index', 22, 20, { type: 'index' });
  const choose = (offer) => ({ lines: lastOptions(offer) });
  for (const text of wordingsOf(requestOf([vix]), { choose })) assert.match(text, /how jumpy/);
});

test('a useless choice gives way to the phrasebook', () => {
  const useless = [
    {},
    { lines: 'a1' },
    { lines: [null, 7, { id: 'z9' }, { talk: 'Buy it now.' }] },
  ];
  for (const choice of useless) {
    assert.deepEqual(
      scriptOf(request, { choose: () => choice }).segments,
      scriptOf(request).segments,
    );
  }
});

test('a beat that the model repeats or skips is still said exactly once', () => {
  const { text } = scriptOf(request, { choose: () => ({ lines: [{ id: 'a1' }, { id: 'a2' }] }) });
  assert.equal(text, scriptOf(request).text);
});

test('talk is kept only when it passes the guard, from a cohost, and only once', () => {
  const withTalk = (talk, speaker = 'marcus') =>
    scriptOf(request, { choose: () => ({ lines: [{ id: 'a1' }, { speaker, talk }] }) });
  const kept = withTalk('Tell us the story, Nora.');
  assert.equal(kept.text.split('Tell us the story, Nora.').length, 2);
  assert.ok(authorsOf(kept.segments).includes('model'));
  assert.ok(alternates(kept.segments));
  for (const refused of [
    withTalk('It doubled on the news.'),
    withTalk('Tell us the story.', 'felix'),
    withTalk('Tell us the story, Marcus.'),
  ]) {
    assert.equal(refused.text, scriptOf(request).text);
  }
});

test('chapters are performed once each, in order', () => {
  const show = planShow(request, { now: NOW, seed: 1 });
  assert.throws(() => show.perform(1), /Chapter 0 is next/);
});
