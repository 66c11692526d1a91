import { MIN_PASSWORD_LENGTH } from '@agenda/contract';
import type { VNode } from 'preact';

import { Field, Form, type FormState, type PageContent } from './parts';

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
    <Form state={state} submit='Entrar'>
      {emailField(state)}
      <Field
        state={state}
        name='password'
        label='Senha'
        autocomplete='current-password'
      />
      <a class='aside' href={`/auth/forgot${state.search}`}>
        Esqueci minha senha
      </a>
    </Form>
  ),
});

export const backToSignIn = (search: string): PageContent['other'] => ({
  label: 'Voltar para Entrar',
  href: `/auth/sign-in${search}`,
});

export const signUpPage: FormPage = (state) => ({
  title: 'Criar conta',
  other: { label: 'Já tenho conta', href: `/auth/sign-in${state.search}` },
  body: (
    <Form state={state} submit='Criar conta'>
      {emailField(state)}
      {newPasswordField(state, 'Senha')}
      <a class='aside' href='/privacy'>
        Leia o aviso de privacidade
      </a>
    </Form>
  ),
});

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
      <p>Toque no botão para confirmar que este endereço é seu.</p>
    </Form>
  ),
});

export const messagePage = (
  title: string,
  text: string,
  other?: PageContent['other']
): PageContent => ({ title, other, body: <p>{text}</p> });
