import type { Problems } from '@agenda/contract';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';

import type { Config } from '../../platform/config';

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
      </body>
    </html>
  );
  return reply
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${render(page)}`);
}

export interface FormState {
  csrfToken: string;
  /** The query string that ties this page to the app's sign-in request. */
  search: string;
  email?: string;
  message?: string;
  problems?: Problems;
}

export function Form(props: {
  state: FormState;
  submit: string;
  children?: ComponentChildren;
}): VNode {
  const { csrfToken, message, problems } = props.state;
  return (
    <form method='post' noValidate>
      {message && !problems && <p role='alert'>{message}</p>}
      <input type='hidden' name='_csrf' value={csrfToken} />
      {props.children}
      <button type='submit'>{props.submit}</button>
    </form>
  );
}

export function Field(props: {
  state: FormState;
  name: 'email' | 'password';
  label: string;
  autocomplete: string;
  hint?: string;
}): VNode {
  const { state, name } = props;
  const problem = state.problems?.[name];
  const note = problem ?? props.hint;
  return (
    <>
      <label for={name}>{props.label}</label>
      <input
        id={name}
        name={name}
        type={name}
        value={name === 'email' ? state.email : undefined}
        autocomplete={props.autocomplete}
        autocapitalize='none'
        required
        aria-invalid={Boolean(problem)}
        aria-describedby={note && `${name}-note`}
      />
      {note && (
        <small id={`${name}-note`} role={problem ? 'alert' : undefined}>
          {note}
        </small>
      )}
    </>
  );
}
