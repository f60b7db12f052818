import { client } from './client';

function answerWith(status, type, data) {
  const headers = { 'content-type': type };
  client.defaults.adapter = async (config) => ({ status, headers, data, config });
}

test.each([
  ['a sign-in page', {}, '<html>Welcome aboard</html>'],
  ['an empty reply', {}, ''],
  ['JSON that was cut short', {}, '[{"symbol":"AA'],
  ['a sign-in page in place of audio', { responseType: 'blob' }, {}],
])('%s with status 200 counts as no connection', async (_name, options, data) => {
  answerWith(200, 'text/html', data);
  await expect(client.get('/quotes', options)).rejects.toMatchObject({ offline: true });
});

test('JSON, audio and a reply with no content pass', async () => {
  answerWith(200, 'application/json', '[1]');
  expect((await client.get('/quotes')).data).toEqual([1]);
  answerWith(200, 'audio/mpeg', {});
  expect((await client.get('/audio.mp3', { responseType: 'blob' })).status).toBe(200);
  answerWith(204, undefined, '');
  expect((await client.delete('/briefing/1')).status).toBe(204);
});
