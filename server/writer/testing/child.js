// Takes the place of the model's process in tests. Its "path" says how it behaves.
let behaviour;

process.on('disconnect', () => process.exit());
process.on('message', ({ load, question }) => {
  behaviour ??= load.path;
  if (behaviour === 'unreadable') return process.send({ error: 'bad magic' });
  if (load) return process.send({});
  if (behaviour === 'crashing') process.exit(1);
  const segments = question.user.match(/^[a-z]1(?= )/gm);
  const answer = () => process.send({ text: JSON.stringify({ segments }), tokens: 100 });
  setTimeout(answer, behaviour === 'slow' ? 300 : 0);
});
