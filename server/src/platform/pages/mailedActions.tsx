// A page with one button, reached from a mail with no sign-in. Its address
// holds, sealed, the one thing that it may do.
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Sealed } from '../cipher';
import { publicUrl } from '../config';
import { type Api, PUBLIC_PAGE } from '../http/api';
import type { Scope, Service, Work } from '../service';

import { DeadEnd, OPEN_APP, type PageContent, sendPage } from './page';

const tokenQuery = z.object({ token: z.string() });

interface Personal {
  userId: number;
}

interface MailedAction<Grant> {
  ask(
    scope: Scope,
    grant: Grant
  ): Promise<Record<'title' | 'text' | 'button', string>>;
  act(work: Work, grant: Grant): Promise<PageContent>;
}

// A restore may give an account's id to another, but never its subject.
const subjectOf = async (
  { db }: Scope,
  { userId }: Personal
): Promise<string | undefined> =>
  (
    await db
      .selectFrom('users')
      .select('subject')
      .where('id', '=', userId)
      .executeTakeFirst()
  )?.subject;

export async function actionUrl<Grant extends Personal>(
  scope: Scope,
  path: string,
  grant: Grant
): Promise<string> {
  const token = scope.cipher.seal([path, grant, await subjectOf(scope, grant)]);
  return `${publicUrl(scope.service.config)}${path}?token=${token.toString('base64url')}`;
}

export function hostAction<Grant extends Personal>(
  api: Api,
  service: Service,
  path: string,
  { ask, act }: MailedAction<Grant>
): void {
  function unseal({ query }: FastifyRequest): [Grant, string] {
    try {
      const sealed: Sealed<[string, Grant, string]> = Buffer.from(
        tokenQuery.parse(query).token,
        'base64url'
      );
      const [madeFor, ...content] = service.read().cipher.open(sealed);
      z.literal(path).parse(madeFor);
      return content;
    } catch {
      throw new DeadEnd(
        'Este link está incompleto. Abra-o de novo pelo e-mail.',
        OPEN_APP
      );
    }
  }

  async function grantIn(
    scope: Scope,
    request: FastifyRequest
  ): Promise<Grant> {
    const [grant, subject] = unseal(request);
    if (subject !== (await subjectOf(scope, grant))) {
      throw new DeadEnd('A conta deste link não existe mais.', OPEN_APP);
    }
    return grant;
  }

  // Opening the link only shows the button, since mail scanners open links too.
  api.get(path, PUBLIC_PAGE, async (request, reply) => {
    const scope = service.read();
    const { title, text, button } = await ask(
      scope,
      await grantIn(scope, request)
    );
    return sendPage(reply, service.config, {
      title,
      body: (
        <form method='post'>
          <p>{text}</p>
          <button type='submit'>{button}</button>
        </form>
      ),
    });
  });
  api.post(path, PUBLIC_PAGE, async (request, reply) => {
    const grant = await grantIn(service.read(), request);
    const page = await service.write((work) => act(work, grant));
    return sendPage(reply, service.config, page);
  });
}
