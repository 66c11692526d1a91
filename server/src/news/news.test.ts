import { expect, test } from 'vitest';

import { DAY, items, ok, PROFILE, setPrefs } from '../../test/client';
import { download, upload } from '../../test/photos';
import { startWorld } from '../../test/world';

const ARTICLE = {
  title: 'Carta de Brasília',
  category: 'Institucional',
  body: '# Olá',
};

test('only the first publication is told, and an unpublished article takes its notice back', async () => {
  const { staff, member, people, inbox } = await startWorld();
  const [uninterested] = await people(1);
  await setPrefs(uninterested, { news: false });
  const { id } = await ok(staff.post('/staff/news', ARTICLE));
  const patch = (fields) => ok(staff.patch(`/staff/news/${id}`, fields));
  expect([
    await items(member, '/news'),
    (await member.get(`/news/${id}`)).status,
  ]).toEqual([[], 404]);

  await patch({ published: true });
  await patch({ title: 'Carta aberta' });
  expect(await inbox()).toMatchObject([
    { type: 'news_published', newsId: id, title: 'Notícia: Carta aberta' },
  ]);
  expect(await inbox(uninterested)).toEqual([]);
  await patch({ published: false });
  await patch({ published: true });
  expect(await inbox()).toEqual([]);
  expect(await items(member, '/news')).toMatchObject([{ id, body: '# Olá' }]);
  await ok(staff.delete(`/staff/news/${id}`));
  expect(await items(staff, '/staff/news')).toEqual([]);
});

test('pictures show to members only while published, and outlive their uploader', async () => {
  const world = await startWorld();
  const { staff, member } = world;
  const [cover, inline, own] = await Promise.all(
    [1, 2, 3].map(() => ok(upload(staff)))
  );
  await ok(staff.put('/me', { ...PROFILE, photoFileId: own.id }));
  for (const photo of [own, await ok(upload(member))]) {
    expect(
      (await staff.post('/staff/news', { ...ARTICLE, coverFileId: photo.id }))
        .status
    ).toBe(400);
  }
  const { id } = await ok(
    staff.post('/staff/news', {
      ...ARTICLE,
      coverFileId: cover.id,
      body: `![](/files/${inline.id})`,
    })
  );
  const statuses = () =>
    Promise.all(
      [cover, inline].map(
        async (file) => (await download(world, member, file.id)).status
      )
    );
  expect(await statuses()).toEqual([404, 404]);
  await ok(staff.patch(`/staff/news/${id}`, { published: true }));
  await ok(staff.delete('/account'));
  world.advance(2 * DAY);
  await world.runDue();
  expect(await statuses()).toEqual([200, 200]);
});

test.each([
  '![Mesa [2027]](/files/ID)',
  '![Mesa](</files/ID> "Legenda")',
  '![Mesa][m]\n\n[m]: /files/ID',
  '| a |\n|---|\n| [![Mesa](/files/ID)](https://example.org) |',
  '`![](/files/none)` ![](/files/ID)',
])('the picture in %j is kept and shown', async (body) => {
  const world = await startWorld();
  const { id } = await ok(upload(world.staff));
  await ok(
    world.staff.post('/staff/news', {
      ...ARTICLE,
      body: body.replace('ID', id),
      published: true,
    })
  );
  world.advance(2 * DAY);
  await world.runDue();
  expect((await download(world, world.member, id)).status).toBe(200);
});

test('an outside image is refused, but one stored before does not block an edit', async () => {
  const { staff, write } = await startWorld();
  const body = '![](https://example.org/a.png) ![](/files/lost)';
  expect(
    (await staff.post('/staff/news', { ...ARTICLE, body })).body.fields.body
  ).toContain('https://example.org/a.png');
  const { id } = await ok(staff.post('/staff/news', ARTICLE));
  await write(({ db }) => db.updateTable('news').set({ body }).execute());
  await ok(staff.patch(`/staff/news/${id}`, { body: `${body} Fim.` }));
});
