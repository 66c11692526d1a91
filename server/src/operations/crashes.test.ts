import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { editEvent, items, ok, register } from '../../test/client';
import { connectDevice, until } from '../../test/device';
import { dataAtRest, PATIENCE_MS, serveCommand } from '../../test/program';

const ROUNDS = 20;
const SEATS = 20;

/** Repeats `step` until the server is gone. Any other failure is the test's. */
async function untilKilled(step) {
  try {
    for (;;) {
      await step();
    }
  } catch (error) {
    if (!error.isAxiosError) {
      throw error;
    }
  }
}

test(
  'twenty kills amid saves, registrations and fan-outs lose nothing',
  { timeout: 240_000 },
  async () => {
    const { settings, staff, member, event, crowd } = await dataAtRest({
      members: 200,
    });
    const applicants = crowd.slice(0, SEATS + 4);
    const phoneOwner = crowd.at(-1);
    let confirmedVersion = event.version;
    /** The last answer about each registration; unknown while being cancelled. */
    const confirmedStatus = new Map();
    const pushedVenues = [];

    async function expectIntact(server) {
      const current = await ok(server.as(staff).get(`/events/${event.id}`));
      expect(current.version).toBeGreaterThanOrEqual(confirmedVersion);
      const reports = await items(
        server.as(staff),
        `/staff/events/${event.id}/notices?limit=1`
      );
      if (current.version > 1) {
        expect(current.venue).toBe(`Sala ${current.version}`);
        const [notice] = await items(server.as(member), '/notifications');
        expect(notice.changes).toMatchObject([
          { from: event.venue, to: current.venue },
        ]);
        expect(reports).toMatchObject([
          {
            addressed: crowd.length + 1,
            body: expect.stringContaining(`→ ${current.venue}`),
          },
        ]);
      }
      // Nothing was pushed that the crash then took back.
      expect(Math.max(0, ...pushedVenues)).toBeLessThanOrEqual(current.version);

      const held = await Promise.all(
        applicants.map(
          async (applicant) =>
            (await ok(server.as(applicant).get(`/events/${event.id}`)))
              .myRegistration
        )
      );
      const seated = held
        .filter((own) => own?.status === 'confirmed')
        .map(({ id }) => id);
      expect(current.registeredCount).toBe(seated.length);
      expect(seated.length).toBeLessThanOrEqual(SEATS);
      for (const [id, status] of confirmedStatus) {
        expect(seated.includes(id)).toBe(status === 'confirmed');
      }
      return { version: current.version, held };
    }

    async function comeAndGo(client, held) {
      let id = held?.status === 'confirmed' && held.id;
      await untilKilled(async () => {
        if (id) {
          confirmedStatus.delete(id);
          confirmedStatus.set(
            id,
            (await ok(client.delete(`/registrations/${id}`))).status
          );
          id = undefined;
        } else {
          const { status, body } = await register(client, event);
          expect([201, 409]).toContain(status);
          id = body.id;
          if (id) {
            confirmedStatus.set(id, body.status);
          }
        }
      });
    }

    for (let round = 0; round < ROUNDS; round++) {
      const server = await serveCommand(settings);
      const { version, held } = await expectIntact(server);
      confirmedVersion = version;
      const phone = await connectDevice(server.url, phoneOwner.token);
      const load = Promise.all([
        untilKilled(async () => {
          const venue = `Sala ${confirmedVersion + 1}`;
          confirmedVersion = (
            await editEvent(server.as(staff), event, { venue })
          ).version;
        }),
        ...applicants.map((applicant, index) =>
          comeAndGo(server.as(applicant), held[index])
        ),
      ]);
      await until(
        () => expect(confirmedVersion).toBeGreaterThan(version),
        PATIENCE_MS
      );
      await sleep(round * 7);
      await server.stop('SIGKILL');
      await Promise.all([load, phone.closed]);
      pushedVenues.push(
        ...phone.notices.map(({ changes }) =>
          parseInt(changes[0].to.slice('Sala '.length))
        )
      );
    }

    await expectIntact(await serveCommand(settings));
    expect(pushedVenues.length).toBeGreaterThanOrEqual(ROUNDS);
    expect(confirmedStatus.size).toBeGreaterThan(SEATS);
  }
);
