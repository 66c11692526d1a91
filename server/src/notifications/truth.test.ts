import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE, ok, register, setPrefs, submitPage } from '../../test/client';
import { startSmtp } from '../../test/smtp';
import { createWorld } from '../../test/world';

const TRACKED = ['startAt', 'venue', 'status'];
const who = fc.nat(2);
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), ...fields });

// Few values per field, so that edits often undo each other.
const edit = step('edit', {
  withMessage: fc.nat(3).map((draw) => draw === 1),
  fields: fc.record(
    {
      venue: fc.constantFrom('Plenário 2', 'Sala A', 'Sala B'),
      startAt: fc.constantFrom(
        '2027-05-10T12:00:00.000Z',
        '2027-05-10T17:00:00.000Z'
      ),
      status: fc.constantFrom('open', 'closed'),
      capacity: fc.constantFrom(100, 50),
    },
    { requiredKeys: [] }
  ),
});

const steps = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: edit },
    { weight: 3, arbitrary: step('toggleLink', { who, acks: fc.boolean() }) },
    { weight: 2, arbitrary: step('fetch', { who, read: fc.boolean() }) },
    {
      weight: 2,
      arbitrary: step('wait', {
        smtpDown: fc.boolean(),
        long: fc.boolean(),
        clicks: fc.boolean(),
      }),
    },
    step('flipSwitch', { who, stayOff: fc.boolean() }),
    step('tell'),
    step('restart')
  ),
  { minLength: 10, maxLength: 25 }
);

/** A member who believes only what notices and mails have said. */
class Believer {
  confirmed = new Set();
  applied = new Set();
  heard = '';
  updatesOn = true;
  missedAnEdit = false;

  constructor(client, event) {
    this.client = client;
    this.belief = Object.fromEntries(
      TRACKED.map((field) => [field, event[field]])
    );
  }

  apply(notice) {
    if (!this.applied.has(notice.id)) {
      this.applied.add(notice.id);
      this.heard += notice.body;
      const changes =
        notice.type === 'event_cancelled'
          ? [{ field: 'status', to: 'cancelled' }]
          : (notice.changes ?? []);
      for (const { field, to } of changes.filter((change) =>
        TRACKED.includes(change.field)
      )) {
        this.belief[field] = to;
      }
    }
  }

  applyMail({ text }) {
    const [, day, time, venue] =
      /atuais:\n(\S+), (\S+) .*\n(.*), Bras/.exec(text) ?? [];
    this.heard += text;
    Object.assign(
      this.belief,
      venue
        ? {
            venue,
            startAt: new Date(
              `${day.split('/').reverse().join('-')}T${time}-03:00`
            ).toISOString(),
          }
        : { status: 'cancelled' }
    );
  }

  async takePushes() {
    for (const notice of (await this.device?.flush())?.splice(0) ?? []) {
      expect(this.confirmed, 'a confirmed notice came again').not.toContain(
        notice.id
      );
      if (this.acks) {
        this.confirmed.add(notice.id);
      }
      this.apply(notice);
    }
  }
}

const ACTIONS = {
  async tell({ world, event, messages }) {
    messages.push(`Recado ${messages.length}.`);
    await world.tell(event, messages.at(-1));
  },
  async edit({ world, event, members, messages }, { fields, withMessage }) {
    const current = await ok(world.staff.get(`/events/${event.id}`));
    const changes = Object.keys(fields).some(
      (name) => fields[name] !== current[name]
    );
    const message = withMessage && changes ? `Recado ${messages.length}.` : '';
    messages.push(message);
    await world.edit(event, { ...fields, message });
    members.forEach((member) => (member.missedAnEdit ||= !member.updatesOn));
  },
  async toggleLink({ world, member }, { acks }) {
    await member.device?.leave();
    member.acks = acks;
    member.device = member.device
      ? undefined
      : await world.connect(member.client, { acks });
  },
  async fetch({ member }, { read }) {
    const { items, withheld = [] } = await ok(
      member.client.get('/notifications')
    );
    const inbox = [...items, ...withheld].sort((a, b) => a.id - b.id);
    inbox.forEach((notice) => member.apply(notice));
    await ok(
      member.client.post('/notifications/read', {
        ids: read ? inbox.map(({ id }) => id) : [],
      })
    );
  },
  async wait({ world, smtp, members }, { smtpDown, long, clicks }) {
    smtp.refusing = smtpDown;
    world.advance((long ? 121 : 11) * MINUTE);
    await world.runDue();
    smtp.refusing = false;
    for (const mail of smtp.mails.splice(0)) {
      members.find(({ client }) => client.email === mail.to).applyMail(mail);
      await (clicks && submitPage(/http\S+aware\S+/.exec(mail.text)[0], {}));
    }
  },
  async flipSwitch({ member }, { stayOff }) {
    await setPrefs(member.client, { eventUpdates: false });
    member.updatesOn = !stayOff;
    await setPrefs(member.client, { eventUpdates: member.updatesOn });
  },
  async restart({ world, members }) {
    await world.restart();
    members.forEach((member) => (member.device = undefined));
  },
};

async function play(smtp, script, cancelAtEnd) {
  const world = await createWorld({ env: { SMTP_URL: smtp.url } });
  try {
    const event = await world.publish();
    const members = (await world.people(3)).map(
      (client) => new Believer(client, event)
    );
    await Promise.all(members.map(({ client }) => ok(register(client, event))));
    const messages = [];
    const ending = cancelAtEnd
      ? [{ kind: 'edit', fields: { status: 'cancelled' } }]
      : [];
    for (const action of [...script, ...ending]) {
      await ACTIONS[action.kind](
        { world, smtp, event, members, messages, member: members[action.who] },
        action
      );
      await world.settle();
      await Promise.all(members.map((member) => member.takePushes()));
      await world.settle();
    }
    const truth = await ok(world.staff.get(`/events/${event.id}`));
    async function expectKnownOrListed(knowing) {
      // Equal names are listed in the order that they joined.
      const { items } = await world.participants(event);
      expect(items).toHaveLength(members.length);
      for (const [index, { belief, heard }] of members.entries()) {
        if (knowing(items[index], members[index])) {
          const { status, ...travel } = belief;
          expect(truth).toMatchObject(cancelAtEnd ? { status } : travel);
          messages.forEach((message) => expect(heard).toContain(message));
        }
      }
    }
    await expectKnownOrListed(
      ({ reach }) => reach === null || reach === 'aware'
    );
    await ACTIONS.wait({ world, smtp, members }, { long: true });
    await expectKnownOrListed(
      ({ reach }, { updatesOn }) => updatesOn || reach !== 'unreached'
    );

    for (const member of members.filter(({ missedAnEdit }) => !missedAnEdit)) {
      await setPrefs(member.client, { eventUpdates: true });
      await member.device?.leave();
      member.device = await world.connect(member.client);
      await member.takePushes();
      // Once cancelled, the time and place no longer matter.
      expect(truth).toMatchObject(
        cancelAtEnd ? { status: member.belief.status } : member.belief
      );
    }
  } finally {
    await world.remove();
  }
}

test(
  'whatever happens, a member with updates on ends up with the truth, told once, and every other is listed as not knowing',
  { timeout: 300_000 },
  async () => {
    const smtp = await startSmtp();
    const cancelled = fc.nat(3).map((draw) => draw === 1);
    await fc.assert(
      fc.asyncProperty(steps, cancelled, (script, cancelAtEnd) =>
        play(smtp, script, cancelAtEnd)
      ),
      { seed: 2027, numRuns: 25, endOnFailure: true }
    );
    await smtp.close();
  }
);
