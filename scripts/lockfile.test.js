import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const { packages } = JSON.parse(readFileSync(new URL('../package-lock.json', import.meta.url)));
const TAG = /^(npm:.+@)?[a-z][a-z-]+$/i;

// `npm ci` looks a tag such as "latest" up again, and refuses the lockfile once the tag has moved.
test('no package asks for a dependency by a tag', () => {
  const byTag = Object.entries(packages).flatMap(([path, entry]) =>
    Object.entries({
      ...entry.dependencies,
      ...entry.devDependencies,
      ...entry.optionalDependencies,
      ...entry.peerDependencies,
    })
      .filter(([, wanted]) => TAG.test(wanted))
      .map(([name, wanted]) => `${path} asks for ${name}@${wanted}`),
  );
  assert.deepEqual(byTag, []);
});
