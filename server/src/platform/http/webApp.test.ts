import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { expect, test } from 'vitest';

import { newSettings } from '../../../test/program';
import { startWorld } from '../../../test/world';

const HASH = '0123456789abcdef'.repeat(2);

test.each([
  [`_expo/static/js/web/index-${HASH}.js`, 'max-age=31536000, immutable'],
  [`assets/fonts/Ionicons.${HASH}.ttf`, 'max-age=31536000, immutable'],
  [`assets/back.${HASH}@2x.png`, 'max-age=31536000, immutable'],
  ['index.html', 'max-age=0'],
  ['manifest.json', 'max-age=0'],
])('%s is served with %s', async (name, lifetime) => {
  const webRoot = (await newSettings()).DATA_DIR;
  mkdirSync(dirname(join(webRoot, name)), { recursive: true });
  writeFileSync(join(webRoot, name), '{}');
  const { stranger } = await startWorld({ webRoot });
  const { headers } = await stranger.get(`/app/${name}`);
  expect(headers['cache-control']).toBe(`public, ${lifetime}`);
});
