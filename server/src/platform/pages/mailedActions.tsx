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

interface MailedAction<Grant> {
  ask(
    scope: Scope,
    grant: Grant
  ): Promise<Record<'title' | 'text' | 'button', string>>;
  act(work: Work, grant: Grant): Promise<PageContent>;
}

export const actionUrl = <Grant,>(
  { cipher, service }: Scope,
  path: string,
  grant: Grant
): string =>
  `${publicUrl(service.config)}${path}?token=${cipher.seal([path, grant]).toString('base64url')}`;

export function hostAction<Grant>(
  api: Api,
  service: Service,
  path: string,
  { ask, act }: MailedAction<Grant>
): void {
  function grantIn({ query }: FastifyRequest): Grant {
    try {
      const sealed: Sealed<[string, Grant]> = Buffer.from(
        tokenQuery.parse(query).token,
        'base64url'
      );
      const [madeFor, grant] = service.read().cipher.open(sealed);
      z.literal(path).parse(madeFor);
      return grant;
    } catch {
      throw new DeadEnd(
        'Este link está incompleto. Abra-o de novo pelo e-mail.',
        OPEN_APP
      );
    }
  }

  // Opening the link only shows the button, since mail scanners open links too.
  api.get(path, PUBLIC_PAGE, async (request, reply) => {
    const { title, text, button } = await ask(service.read(), grantIn(request));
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
    const grant = grantIn(request);
    const page = await service.write((work) => act(work, grant));
    return sendPage(reply, service.config, page);
  });
}
