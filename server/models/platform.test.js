import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import test from 'node:test';
import { requireRuntime } from './platform.js';

const hasBinary = ({ platform, arch }) =>
  existsSync(
    new URL(`../bin/napi-v6/${platform}/${arch}`, import.meta.resolve('onnxruntime-node')),
  );

test('an Intel Mac, for which the runtime has no binary, is refused in one line', () => {
  const host = { platform: 'darwin', arch: 'x64' };
  assert.ok(!hasBinary(host));
  assert.throws(() => requireRuntime(host), { message: /^.*Intel Macs.*$/ });
});

test('Apple Silicon and Linux have their binaries, and pass', () => {
  for (const [platform, arch] of [
    ['darwin', 'arm64'],
    ['linux', 'arm64'],
    ['linux', 'x64'],
  ]) {
    assert.ok(hasBinary({ platform, arch }));
    assert.doesNotThrow(() => requireRuntime({ platform, arch }));
  }
});
