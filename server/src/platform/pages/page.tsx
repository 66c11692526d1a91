import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';

import type { Config } from '../config';
import { Refusal } from '../errors';

import { SCRIPT } from './script';
import { STYLESHEET } from './stylesheet';

export interface PageContent {
  title: string;
  body: ComponentChildren;
  /** The second action, under the card. */
  other?: { label: string; href: string };
  wide?: boolean;
}

export function sendPage(
  reply: FastifyReply,
  config: Config,
  { title, body, other, wide }: PageContent
): FastifyReply {
  const page = (
    <html lang='pt-BR'>
      <head>
        <meta charset='utf-8' />
        <meta name='viewport' content='width=device-width, initial-scale=1' />
        <title>{`${title} · Agenda Legislativa`}</title>
        <link rel='icon' href='/app/favicon.ico' />
        <style dangerouslySetInnerHTML={{ __html: STYLESHEET }} />
      </head>
      <body class={wide ? 'wide' : undefined}>
        <header>
          <strong>Agenda Legislativa</strong>
          {config.ASSOCIATION_NAME}
        </header>
        <main>
          <h1>{title}</h1>
          {body}
        </main>
        {other && (
          <nav>
            <a href={other.href}>{other.label}</a>
          </nav>
        )}
        <script dangerouslySetInnerHTML={{ __html: SCRIPT }} />
      </body>
    </html>
  );
  return reply
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${render(page)}`);
}

export const OPEN_APP = { label: 'Abrir no navegador', href: '/app/' };

export const messagePage = (
  title: string,
  text: string,
  other?: PageContent['other']
): PageContent => ({ title, other, body: <p>{text}</p> });

/** A refusal that no form can mend, with the way on from it. */
export class DeadEnd extends Refusal {
  constructor(
    message: string,
    readonly other: PageContent['other']
  ) {
    super(400, message);
  }
}
