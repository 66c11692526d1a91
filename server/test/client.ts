// Speaks to a server as the app does. Shared with the app's own tests.
import { createHash, randomBytes } from 'node:crypto';

import axios from 'axios';

export const PASSWORD = 'senha bem comprida';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const http = axios.create({
  validateStatus: null,
  maxRedirects: 0,
  proxy: false,
});

export function clientOf(url, token?) {
  const send =
    (method) =>
    async (path, data?, headers = {}) => {
      const response = await http.request({
        method,
        url: url + path,
        data,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(data === undefined && { 'content-type': false }),
          ...headers,
        },
      });
      return {
        status: response.status,
        body: response.data,
        headers: response.headers,
      };
    };
  return {
    token,
    send: (method, ...rest) => send(method)(...rest),
    get: (path, headers?) => send('GET')(path, undefined, headers),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** The body of a request that has to succeed. */
export async function ok(request) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`${status} ${JSON.stringify(body)}`);
  }
  return body;
}

export const items = async (client, path) => (await ok(client.get(path))).items;

/** A hosted page in a browser, which keeps its cookie from step to step. */
export async function openPage(address) {
  const first = await http.get(address);
  const [, _csrf] = /name="_csrf" value="([^"]+)"/.exec(first.data) ?? [];
  const headers = { cookie: first.headers['set-cookie']?.[0].split(';')[0] };
  return {
    first,
    reload: () => http.get(address, { headers }),
    submit: (fields, to = address) =>
      http.post(to, new URLSearchParams({ _csrf, ...fields }).toString(), {
        headers,
      }),
  };
}

export async function submitPage(address, fields) {
  const { first, submit } = await openPage(address);
  return first.data.includes('<form') ? submit(fields) : first;
}

/** In a mail, or on the page of a server that sends none. */
export const signUpCodeIn = (text) => /(?:\n|<b>)(\d{6})(?:\n|<)/.exec(text)[1];

/** Signs in or up, to the redirect. `readMail` gives the mail with the code. */
export async function enterThroughPage(address, fields, readMail?) {
  const page = await openPage(address);
  const answer = await page.submit(fields);
  return answer.data.includes('name="code"')
    ? page.submit({ code: signUpCodeIn((await readMail?.()) ?? answer.data) })
    : answer;
}

export function signInRequest(url, page = 'sign-in') {
  const verifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: 'agendalegislativa://auth',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  return { verifier, address: `${url}/auth/${page}?${query}` };
}

export const codeIn = (response) =>
  new URL(response.headers.location).searchParams.get('code');

export async function signInThroughPage(
  url,
  email,
  page = 'sign-in',
  password = PASSWORD
) {
  const { verifier, address } = signInRequest(url, page);
  const code = codeIn(await enterThroughPage(address, { email, password }));
  const grant = await ok(
    clientOf(url).post('/auth/token', { code, codeVerifier: verifier })
  );
  return { ...clientOf(url, grant.token), email };
}

export const readAll = (client) =>
  ok(client.post('/notifications/read', { through: '9'.repeat(15) }));

export const linkIn = (mail) => /https?:\S+token=\S+/.exec(mail)[0];

export const PROFILE = {
  name: 'Maria da Conceição D’Ávila',
  role: 'representative',
  state: 'AC',
  office: 'ALEAC',
  phone: '(68) 99912-3456',
  consent: true,
};

export const eventAt = (start, fields = {}) => ({
  title: 'Fórum das Assembleias',
  description: 'Debate sobre o pacto federativo.',
  startAt: new Date(start).toISOString(),
  endAt: new Date(start + 8 * HOUR).toISOString(),
  venue: 'Plenário 2',
  city: 'Brasília',
  state: 'DF',
  capacity: 100,
  status: 'open',
  ...fields,
});

export async function editEvent(staff, { id }, fields) {
  const { version } = await ok(staff.get(`/events/${id}`));
  return ok(staff.patch(`/staff/events/${id}`, { version, ...fields }));
}

export const register = (member, event) =>
  member.post(`/events/${event.id}/registrations`);

export const setPrefs = (member, prefs) =>
  ok(member.patch('/me/notification-prefs', prefs));

export async function addStay(staff, room = {}, fields = {}) {
  const stay = await ok(
    staff.post('/staff/stays', {
      name: 'Hotel Planalto',
      city: 'Brasília',
      address: 'SHN Quadra 3',
      nightlyPrice: '420.50',
      ...fields,
    })
  );
  const roomType = await ok(
    staff.post(`/staff/stays/${stay.id}/room-types`, {
      label: 'Duplo',
      maxGuests: 2,
      totalRooms: 1,
      ...room,
    })
  );
  return { stay, room: roomType };
}

export const reserve = (
  member,
  room,
  checkIn,
  checkOut,
  fields = {},
  headers?
) =>
  member.post(
    '/reservations',
    { roomTypeId: room.id, checkIn, checkOut, guests: 1, ...fields },
    headers
  );

/** For `people`: an account from before sign-up proved the address. */
export const UNCONFIRMED = {
  columns: { emailConfirmed: 0, addressDoubt: 'neverProven' },
};
