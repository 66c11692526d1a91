import type { Problems } from '@agenda/contract';
import type { ComponentChildren, VNode } from 'preact';

export interface FormState {
  csrfToken: string;
  /** The query string that ties this page to the app's sign-in request. */
  search: string;
  /** What was submitted, to be shown again. */
  typed: Record<string, string | undefined>;
  message?: string;
  problems?: Problems;
}

/** A button that submits the form with another purpose. */
interface OtherButton {
  label: string;
  intent: string;
  to?: string;
}

export function Form(props: {
  state: FormState;
  submit: string;
  intent?: string;
  others?: OtherButton[];
  children?: ComponentChildren;
}): VNode {
  const { csrfToken, message, problems } = props.state;
  return (
    <form method='post' noValidate>
      {message && !problems && <p role='alert'>{message}</p>}
      <input type='hidden' name='_csrf' value={csrfToken} />
      {props.children}
      <button
        type='submit'
        name={props.intent && 'intent'}
        value={props.intent}
      >
        {props.submit}
      </button>
      {props.others?.map(({ label, intent, to }) => (
        <button
          key={intent}
          class='aside'
          name='intent'
          value={intent}
          formaction={to}
        >
          {label}
        </button>
      ))}
    </form>
  );
}

const INPUTS = {
  email: { type: 'email' },
  password: { type: 'password' },
  phone: { type: 'tel' },
  code: { type: 'text', inputmode: 'numeric' },
} as const;

const Eye = (): VNode => (
  <button
    type='button'
    class='eye'
    aria-label='Mostrar senha'
    aria-pressed='false'
    hidden
  >
    <svg
      width='24'
      height='24'
      fill='none'
      stroke='currentColor'
      stroke-width='1.6'
      aria-hidden='true'
    >
      <path d='M2 12Q12 -1 22 12Q12 25 2 12Z' />
      <circle cx='12' cy='12' r='3' />
      <line x1='4' y1='4' x2='20' y2='20' />
    </svg>
  </button>
);

export function Field(props: {
  state: FormState;
  name: keyof typeof INPUTS;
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
      <div class='box'>
        <input
          id={name}
          name={name}
          {...INPUTS[name]}
          value={name === 'password' ? undefined : state.typed[name]}
          autocomplete={props.autocomplete}
          autocapitalize='none'
          required
          aria-invalid={Boolean(problem)}
          aria-describedby={note && `${name}-note`}
        />
        {name === 'password' && <Eye />}
      </div>
      {note && (
        <small id={`${name}-note`} role={problem ? 'alert' : undefined}>
          {note}
        </small>
      )}
    </>
  );
}
