import { MIN_PASSWORD_LENGTH } from '@agenda/contract';
import type { VNode } from 'preact';

import { OPEN_APP, type PageContent } from '../../platform/pages/page';
import { CODE_MINUTES } from '../mails';

import { Field, Form, type FormState } from './fields';

export type FormPage = (state: FormState) => PageContent;

const emailField = (state: FormState): VNode => (
  <Field state={state} name='email' label='E-mail' autocomplete='username' />
);

const newPasswordField = (state: FormState, label: string): VNode => (
  <Field
    state={state}
    name='password'
    label={label}
    autocomplete='new-password'
    hint={`Pelo menos ${MIN_PASSWORD_LENGTH} caracteres.`}
  />
);

export const signInPage: FormPage = (state) => ({
  title: 'Entrar',
  other: { label: 'Criar conta', href: `/auth/sign-up${state.search}` },
  body: (
    <Form
      state={state}
      submit='Entrar'
      others={[
        {
          label: 'Esqueci minha senha',
          intent: 'open',
          to: `/auth/forgot${state.search}`,
        },
      ]}
    >
      {emailField(state)}
      <Field
        state={state}
        name='password'
        label='Senha'
        autocomplete='current-password'
      />
    </Form>
  ),
});

export const backToSignIn = (search: string): PageContent['other'] =>
  search
    ? { label: 'Voltar para Entrar', href: `/auth/sign-in${search}` }
    : OPEN_APP;

export const signUpPage: FormPage = (state) => ({
  title: 'Criar conta',
  other: { label: 'Já tenho conta', href: `/auth/sign-in${state.search}` },
  body: (
    <Form state={state} submit='Criar conta'>
      {emailField(state)}
      {newPasswordField(state, 'Senha')}
      <a class='aside' href={`/privacy${state.search}`}>
        Leia o aviso de privacidade
      </a>
    </Form>
  ),
});

/** `code` is given only where no mail can be sent. */
export const codePage = (
  state: FormState,
  { email, code }: { email: string; code?: string }
): PageContent => ({
  title: 'Confira o seu e-mail',
  body: (
    <Form
      state={state}
      submit='Confirmar código'
      others={[
        { label: 'Reenviar código', intent: 'resend' },
        { label: 'Corrigir e-mail', intent: 'correct' },
      ]}
    >
      {code ? (
        <p>
          Esta instalação de teste não envia e-mails. O código de <b>{email}</b>{' '}
          é <b>{code}</b>.
        </p>
      ) : (
        <p>
          {state.typed.intent === 'resend' && !state.message
            ? 'Reenviamos'
            : 'Enviamos'}{' '}
          um código de 6 dígitos para <b>{email}</b>.
        </p>
      )}
      <Field
        state={state}
        name='code'
        label='Código'
        autocomplete='one-time-code'
        hint={`Vale por ${CODE_MINUTES} minutos. Se não chegar, veja a caixa de spam.`}
      />
    </Form>
  ),
});

/** Asks whose the account at this address is. */
const claimPage = (state: FormState, fields: VNode): PageContent => ({
  title: 'Esta conta é sua?',
  body: (
    <Form
      state={state}
      submit='Recuperar a conta'
      intent='recover'
      others={[
        { label: 'Não é minha: começar uma conta nova', intent: 'fresh' },
      ]}
    >
      <p>
        Há uma conta com este e-mail, mas outra pessoa pode tê-lo digitado por
        engano. Se ela é sua, informe o telefone que está no perfil.
      </p>
      {fields}
      <Field
        state={state}
        name='phone'
        label='Telefone do perfil'
        autocomplete='tel'
        hint='Com DDD. Não é preciso para uma conta nova.'
      />
    </Form>
  ),
});

export const claimByCodePage: FormPage = (state) =>
  claimPage(
    state,
    <input type='hidden' name='code' value={state.typed.code} />
  );

export const claimByLinkPage: FormPage = (state) =>
  claimPage(state, newPasswordField(state, 'Nova senha'));

export const forgotPage: FormPage = (state) => ({
  title: 'Esqueci minha senha',
  other: backToSignIn(state.search),
  body: (
    <Form state={state} submit='Enviar link'>
      <p>Enviaremos um link para você definir uma nova senha.</p>
      {emailField(state)}
    </Form>
  ),
});

export const passwordPage: FormPage = (state) => ({
  title: 'Definir senha',
  body: (
    <Form state={state} submit='Salvar senha'>
      {newPasswordField(state, 'Nova senha')}
    </Form>
  ),
});

export const confirmPage: FormPage = (state) => ({
  title: 'Confirmar e-mail',
  body: (
    <Form state={state} submit='Confirmar e-mail'>
      <p>
        Confirme apenas se foi você que informou este endereço no aplicativo.
      </p>
    </Form>
  ),
});
