import { loadSynthesizer } from './synthesizer.js';

// Ctrl-C reaches the whole process group, but the parent decides when its voices stop.
process.on('SIGINT', () => {});
process.on('disconnect', () => process.exit());

let synthesizer;

async function answer({ load, line }) {
  if (line) return { samples: await synthesizer.speak(line) };
  synthesizer = await loadSynthesizer(load);
  return {};
}

process.on('message', async (request) => {
  const reply = await answer(request).catch((error) => ({ error: error.message }));
  process.send(reply, () => {});
});
