import assert from 'node:assert/strict';
import test from 'node:test';
import { coreQuota, processesThatFit } from './host.js';

test('one process a core, as far as memory allows, and never none', () => {
  const fit = (cores, gigabytes) => processesThatFit({ cores, memory: gigabytes * 1e9 });
  assert.deepEqual(
    [fit(4, 16), fit(16, 4), fit(2.6, 16), fit(0.25, 16), fit(8, 1)],
    [4, 5, 3, 1, 1],
  );
});

test("a control group's quota counts, whichever level or version sets it", () => {
  const quota = (files) => coreQuota((path) => files[path] ?? '');
  assert.equal(quota({}), Infinity);
  assert.equal(quota({ '/sys/fs/cgroup/cpu.max': 'max 100000\n' }), Infinity);
  assert.equal(quota({ '/sys/fs/cgroup/cpu.max': '150000 100000\n' }), 1.5);
  const nested = {
    '/proc/self/cgroup': '0::/slice/unit\n',
    '/sys/fs/cgroup/slice/unit/cpu.max': '400000 100000\n',
    '/sys/fs/cgroup/slice/cpu.max': '200000 100000\n',
  };
  assert.equal(quota(nested), 2);
  const legacy = (microseconds) => ({
    '/sys/fs/cgroup/cpu/cpu.cfs_quota_us': `${microseconds}\n`,
    '/sys/fs/cgroup/cpu/cpu.cfs_period_us': '100000\n',
  });
  assert.deepEqual([quota(legacy(300000)), quota(legacy(-1))], [3, Infinity]);
});
