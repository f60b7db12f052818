import { randomMeaning } from '#core/briefing/news/testing/edited.js';
import { createEditor } from '../index.js';

const passAll = async ({ marked }) => ({
  kind: 'event',
  score: 0.95,
  meaning: randomMeaning(marked),
});

/** The editor with its rules, and in place of the model `read`, which by default passes all. */
export const fakeEditor = (read = passAll) =>
  createEditor({ ready: Promise.resolve(), read, close: async () => {} });
