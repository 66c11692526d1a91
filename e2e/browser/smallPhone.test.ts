// What only real layout shows, at 360 by 740 points.
import { setTimeout as sleep } from 'node:timers/promises';

import sharp from 'sharp';

import {
  addStay,
  eventAt,
  items,
  ok,
  register,
} from '../../server/test/client';
import { download, upload } from '../../server/test/photos';
import { publishArticle } from '../journeys/articles';
import { stayOf } from '../journeys/planning';
import { eventually, tapThrough } from '../stage';

import { journey } from './journey';

async function smallPhone(stage, person) {
  const app = await stage.phone({ width: 360, height: 740 });
  await app.signIn(person.email);
  await app.listening();
  const picture = (name) =>
    app.page.screenshot({ path: `.cache/screens/small/${name}.png` });
  return { app, page: app.page, picture };
}

const blank = (width, height, background) =>
  sharp({ create: { width, height, background, channels: 4 } })
    .png()
    .toBuffer();

journey('two quick taps on Aprovar approve one person', async (stage) => {
  const event = await stage.publish({ requiresApproval: true });
  for (let count = 0; count < 6; count++) {
    await ok(register(await stage.person(), event));
  }
  const { room } = await addStay(stage.staff);
  await stayOf(await stage.person(), room, 3, 5, {
    services: [{ type: 'press', details: 'Entrevista após o painel' }],
  });
  const { app, page, picture } = await smallPhone(stage, stage.staff);
  await tapThrough(app, /^Gestão/, 'Pedidos');
  for (const [index, gap] of [120, 250, 400].entries()) {
    const button = page.getByRole('button', { name: 'Aprovar' }).first();
    await button.hover();
    const { x, y } = await button.boundingBox();
    await page.mouse.click(x + 20, y + 20);
    await sleep(gap);
    await page.mouse.click(x + 20, y + 20);
    await app.settled();
    expect(
      await items(stage.staff, '/staff/queue?status=confirmed')
    ).toHaveLength(index + 1);
  }
  await picture('queue-decided');
  await page.mouse.wheel(0, 3000);
  await page.getByText('Entrevista após o painel').hover();
  await picture('queue-booking');
});

journey(
  'a tapped day’s list comes into view, a week is in order, and Hoje returns',
  async (stage) => {
    const member = await stage.person();
    // The next month with six rows.
    const month = new Date(
      `${new Date(Date.now() - 3 * 3_600_000).toISOString().slice(0, 7)}-01T15:00Z`
    );
    const dayAt = (date) => new Date(new Date(month).setUTCDate(date));
    let steps = 0;
    do {
      month.setUTCMonth(month.getUTCMonth() + 1);
      steps++;
    } while (
      dayAt(36 - month.getUTCDay()).getUTCMonth() !== month.getUTCMonth()
    );
    const saturday = dayAt(14 - month.getUTCDay());
    for (const [title, at] of [
      ['No sábado', saturday],
      ['Na quarta', dayAt(saturday.getUTCDate() - 3)],
    ]) {
      await ok(member.post('/appointments', eventAt(Number(at), { title })));
    }
    const { app, page, picture } = await smallPhone(stage, member);
    await tapThrough(app, 'Agenda', ...Array(steps).fill('Próximo mês'));
    await app.tap(new RegExp(`^${saturday.getUTCDate()} de .*Compromisso`));
    const footer = await page
      .getByRole('button', { name: 'Novo compromisso' })
      .boundingBox();
    await eventually(async () => {
      const { y, height } = await page.getByText('No sábado').boundingBox();
      expect(y + height).toBeLessThan(footer.y - 60);
    });
    await picture('agenda-day');

    await app.tap('Semana');
    await app.see('Na quarta');
    expect(
      await page.getByText(/^N[oa] (sábado|quarta)$/).allTextContents()
    ).toEqual(['Na quarta', 'No sábado']);
    await picture('agenda-week');
    await app.tap('Hoje');
    await app.see(/^Hoje, /);
  }
);

journey(
  'an article’s table, addresses, pictures and headings fit',
  async (stage) => {
    const { id } = await ok(upload(stage.staff, await blank(600, 900, 'teal')));
    const address = `https://example.org/${'a1'.repeat(39)}`;
    await publishArticle(
      stage,
      '#### Orçamento',
      'Texto comum.',
      '| Assembleia | Previsto | Executado | Saldo |\n|---|--:|--:|--:|\n| Acre | R$ 1.250.000,00 | R$ 980.000,00 | R$ 270.000,00 |',
      address,
      '- Pauta\n  1. Abertura\n  2. Votação',
      `[![Mesa [2027]](/files/${id})](${stage.url}/privacy)`
    );
    const { app, page, picture } = await smallPhone(
      stage,
      await stage.person()
    );
    await app.tap(/Carta/);
    await app.seePhoto();
    const exactly = (text) => page.getByText(text, { exact: true });
    const fontSize = (text) =>
      exactly(text).evaluate((element) =>
        parseFloat(getComputedStyle(element).fontSize)
      );
    expect(await fontSize('Orçamento')).toBeGreaterThanOrEqual(
      await fontSize('Texto comum.')
    );
    expect(
      (await exactly('R$ 1.250.000,00').boundingBox()).height
    ).toBeLessThan(25);
    expect(await page.getByRole('columnheader').count()).toBe(4);
    expect(
      await page
        .getByTestId('table')
        .evaluate((table) => table.scrollWidth > table.clientWidth)
    ).toBe(true);
    const { x, width } = await exactly(address).boundingBox();
    expect(x + width).toBeLessThanOrEqual(340);
    await eventually(async () =>
      expect(await page.getByTestId('photo').boundingBox()).toMatchObject({
        width: 320,
        height: 480,
      })
    );
    await picture('article');
    await page.getByTestId('photo').hover();
    await picture('article-end');
  }
);

journey('a transparent picture turns white', async (stage) => {
  const member = await stage.person();
  const { app } = await smallPhone(stage, member);
  await tapThrough(app, 'Perfil', 'Editar perfil');
  await app.choosePhoto({
    name: 'marca.png',
    mimeType: 'image/png',
    buffer: await blank(2000, 2000, '#0000'),
  });
  await app.see('Remover');
  const [{ id }] = await stage.rows('files');
  const { bytes } = await download(stage, member, id);
  expect((await sharp(bytes).stats()).channels.map(({ min }) => min)).toEqual([
    255, 255, 255,
  ]);
});
