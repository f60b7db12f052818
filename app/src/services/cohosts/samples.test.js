import { AxiosError } from 'axios';
import { BEATS, COHOSTS, MANNERS } from '#core/cohosts.js';
import { speakText } from '#core/speech/index.js';
import { PREVIEWS } from '../../../assets/previews';
import { client } from '../../api/client';
import { loadSample, readySample, sampleOf } from './samples';

jest.mock('../platform/clipFiles', () => jest.requireActual('../platform/clipFiles.web'));

const voice = { id: 'af_heart', speed: 1, blend: { id: 'bf_emma', weight: 0.7 } };
const gran = { own: true, name: 'Gran', voice, manner: 'dry', beat: 'risk' };

test('every built-in cohost has a bundled sample, and every manner and beat a line', () => {
  expect(Object.keys(PREVIEWS)).toEqual(COHOSTS.map(({ id }) => id));
  const changes = [
    ...MANNERS.map(({ id }) => ({ manner: id })),
    ...BEATS.map(({ id }) => ({ beat: id })),
  ];
  for (const change of changes) {
    const [hello, beat] = sampleOf({ ...gran, ...change }).lines.map(({ text }) => speakText(text));
    expect(hello).toContain('Gran');
    expect(beat).toMatch(/^I/);
  }
});

test("the server's reason for refusing is passed on", async () => {
  const data = new TextEncoder().encode('{"error": {"message": "The voices are busy."}}');
  const response = { status: 503, headers: { 'content-type': 'application/json' }, data };
  client.defaults.adapter = (config) =>
    Promise.reject(new AxiosError('', '', config, {}, response));
  await expect(loadSample(sampleOf(gran))).rejects.toThrow('The voices are busy.');
});

test('the nearest built-in voice stands in until an own cohost has loaded', async () => {
  expect(readySample(gran)).toBe(PREVIEWS.emma);
  client.defaults.adapter = async (config) => ({
    status: 200,
    data: Uint8Array.of(1, 2, 3),
    config,
  });
  await loadSample(sampleOf(gran));
  expect(readySample(gran)).toEqual({ uri: 'data:audio/mpeg;base64,AQID' });
});
