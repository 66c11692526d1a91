import { expect, test } from 'vitest';

import { clientOf, ok, signInThroughPage } from '../../test/client';
import { startWorld } from '../../test/world';

// Everything else in the route table has to refuse.
const PUBLIC =
  /^\/(association|health|openapi\.json|privacy|aware|unsubscribe|auth\/(token|password-reset|sign-in|sign-up|forgot|password|confirm))$/;
const BEFORE_CONSENT = /^\/(me|files|files\/:id|auth\/sign-out|account)$/;

async function expectAllRefused(world, client, matches, status) {
  const routes = world.routes.filter(({ url }) => matches(url));
  expect(routes.length).toBeGreaterThan(8);
  for (const { method, url } of routes) {
    const answer = await client.send(method, url.replace(':id', 'some-id'));
    expect(`${method} ${url} ${answer.status}`).toBe(
      `${method} ${url} ${status}`
    );
  }
}

test('every private route refuses a stranger', async () => {
  const world = await startWorld();
  for (const client of [world.stranger, clientOf(world.url, 'made-up')]) {
    await expectAllRefused(world, client, (url) => !PUBLIC.test(url), 401);
  }
});

test('every staff route refuses a member, however its path is spelled', async () => {
  const world = await startWorld();
  await expectAllRefused(
    world,
    world.member,
    (url) => url.includes('staff'),
    403
  );
  expect((await world.member.get('/%73taff/events')).status).toBe(403);
});

test('every other route refuses an incomplete profile', async () => {
  const world = await startWorld();
  const newcomer = await signInThroughPage(
    world.url,
    'nova@example.org',
    'sign-up'
  );
  await expectAllRefused(
    world,
    newcomer,
    (url) => !PUBLIC.test(url) && !BEFORE_CONSENT.test(url),
    403
  );
});

test('the OpenAPI document describes the routes from their schemas', async () => {
  const world = await startWorld();
  const { paths } = await ok(world.stranger.get('/openapi.json'));
  const { schema } =
    paths['/staff/events'].post.requestBody.content['application/json'];
  expect(schema.required).toContain('startAt');
  expect(Object.keys(paths)).toContain('/events/{id}/registrations');
});
