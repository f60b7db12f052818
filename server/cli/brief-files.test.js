import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

const skip = process.platform === 'win32' && 'needs ulimit';

test(
  'when a new file does not fit, the earlier one stays and nothing else is left',
  { skip },
  (t) => {
    const cwd = mkdtempSync(join(tmpdir(), 'brief-'));
    t.after(() => rmSync(cwd, { recursive: true }));
    writeFileSync(join(cwd, 'a.mp3'), 'yesterday');
    const script = `import('${import.meta.resolve('./brief-files.js')}')
    .then(({ replaceFile }) => replaceFile('a.mp3', Buffer.alloc(1e6)))
    .catch(({ message }) => console.log(message))`;
    const limited = ['-c', 'ulimit -f 64 && exec "$@"', 'sh', process.execPath, '-e', script];
    assert.match(
      String(spawnSync('sh', limited, { cwd }).stdout),
      /^Cannot write a\.mp3: .*too large/,
    );
    assert.deepEqual(readdirSync(cwd), ['a.mp3']);
    assert.equal(readFileSync(join(cwd, 'a.mp3'), 'utf8'), 'yesterday');
  },
);
