// A season's worth of events, published and then each moved, as two browsers
// get them: one on screen and one in a hidden tab.
import { HOUR, items, ok, register } from '../../server/test/client';
import { dayIn, memberOnPhone } from '../stage';

const ZONE = '(horário de Brasília)';

/** What members should read. It is worded here, apart from the app's code. */
function script({ title, venue, newVenue, days, time }) {
  const start = Date.parse(`${dayIn(days).iso}T${time}:00-03:00`);
  const period = (from) => ({
    startAt: new Date(from).toISOString(),
    endAt: new Date(from + HOUR).toISOString(),
  });
  const end = time.replace(/^\d+/, (hour) => `${+hour + 1}`.padStart(2, '0'));
  const [day, nextDay] = [dayIn(days).typed, dayIn(days + 1).typed];
  const tidy = (text) => text.normalize('NFC').trim();
  return {
    fields: { title, venue, ...period(start) },
    published: {
      title: `Novo evento: ${tidy(title)}`,
      body: `${day}, ${time} às ${end} ${ZONE}\n${tidy(venue)}, Brasília/DF`,
    },
    move: { venue: newVenue, ...period(start + 24 * HOUR) },
    moved: {
      title: `Nova data e local: ${tidy(title)}`,
      body: [
        `Início: ${day} ${time} → ${nextDay} ${time} ${ZONE}`,
        `Término: ${day} ${end} → ${nextDay} ${end} ${ZONE}`,
        `Local: ${tidy(venue)} → ${tidy(newVenue)}`,
      ].join('\n'),
    },
  };
}

/** Each row is `{ title, venue, newVenue, days, time }`. */
export async function playSeason(stage, rows) {
  const { app: onScreen, member: one } = await memberOnPhone(stage);
  const { app: hidden, member: other } = await memberOnPhone(stage);
  await hidden.moveTo('background');
  const scripts = rows.map(script);
  const expected = [];

  // Rewording an entry in silence is not a second notice.
  const rung = async () =>
    (await hidden.trayLog())
      .filter(({ action, sound }) =>
        action === 'replaced' ? sound : action === 'shown'
      )
      .map(({ title, body, sound }) => ({ title, body, sound }));
  // One at a time, since notices that come together share a banner.
  async function arrives(notice) {
    expected.push(notice);
    await onScreen.expectBanners(expected);
    await hidden.settled();
  }

  const events = [];
  for (const { fields, published } of scripts) {
    events.push(await stage.publish(fields));
    await arrives(published);
  }
  for (const [index, { move, moved }] of scripts.entries()) {
    await Promise.all(
      [one, other].map((who) => ok(register(who, events[index])))
    );
    await stage.edit(events[index], move);
    await arrives(moved);
  }

  // Neither a restart nor a return to the tab shows any of them again.
  await onScreen.settled();
  await onScreen.reopen();
  await hidden.moveTo('active');
  for (const app of [onScreen, hidden]) {
    await app.see(`Avisos, ${expected.length} não lidos`);
    await app.listening();
  }
  expect(await onScreen.banners()).toEqual(expected);
  expect(await rung()).toEqual(
    // A batch of publications rings once, and every move does.
    expected.map((notice, index) => ({
      ...notice,
      sound: index === 0 || index >= rows.length,
    }))
  );
  expect([await hidden.banners(), await onScreen.trayLog()]).toEqual([[], []]);
  for (const { id } of events) {
    expect(
      await items(stage.staff, `/staff/events/${id}/notices`)
    ).toMatchObject([{ received: 2 }, { received: 2 }]);
  }
}
