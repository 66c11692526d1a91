import * as z from 'zod';

import { instantFrom } from './dates';
import { cleanLine, cleanText } from './text';

z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === '') {
      return 'Preencha este campo.';
    }
    return issue.code === 'invalid_value'
      ? 'Escolha uma das opções.'
      : 'Valor inválido.';
  },
});

export const STATES = [
  'AC', 'AL', 'AM', 'AP', 'BA', 'CE', 'DF', 'ES', 'GO', 'MA', 'MG', 'MS', 'MT',
  'PA', 'PB', 'PE', 'PI', 'PR', 'RJ', 'RN', 'RO', 'RR', 'RS', 'SC', 'SE', 'SP',
  'TO',
] as const; // prettier-ignore

export type State = (typeof STATES)[number];

export const formatCount = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, '.');

const limitedText = (
  clean: (text: string) => string,
  max: number,
  min: number
): z.ZodString =>
  z
    .string()
    .overwrite(clean)
    .min(min, min > 1 ? `Use pelo menos ${min} caracteres.` : undefined)
    .max(max, `Use no máximo ${formatCount(max)} caracteres.`);

export const line = (max: number, min = 1): z.ZodString =>
  limitedText(cleanLine, max, min);

export const paragraphs = (max: number, min = 1): z.ZodString =>
  limitedText(cleanText, max, min);

export const MAX_MESSAGE_LENGTH = 500;

/** Staff's optional words on a change or a decision. */
export const staffMessage = paragraphs(MAX_MESSAGE_LENGTH, 0).optional();

export const count = (min: number, max: number): z.ZodInt =>
  z
    .int('Informe um número inteiro.')
    .min(min, `O mínimo é ${min}.`)
    .max(max, `O máximo é ${formatCount(max)}.`);

export const recordId = z
  .string()
  .min(1, 'Escolha uma das opções.')
  .regex(/^[\w-]{0,64}$/, 'Identificador inválido.');

export const state = z
  .string()
  .overwrite((text) => cleanLine(text).toUpperCase())
  .pipe(z.enum(STATES, 'Escolha o estado.'));

const THIS_CENTURY = [/^20/, 'Informe um ano entre 2000 e 2099.'] as const;

export const day = z.iso
  .date({ error: 'Data inválida.', abort: true })
  .regex(...THIS_CENTURY);

export const instant = z.iso
  .datetime({ offset: true, error: 'Data e hora inválidas.', abort: true })
  .regex(...THIS_CENTURY)
  .overwrite((text) => instantFrom(Date.parse(text)));

export const email = z
  .string()
  .overwrite((text) => cleanLine(text).toLowerCase())
  .min(1, { abort: true })
  .max(254, { error: 'Use no máximo 254 caracteres.', abort: true })
  .refine((text) => !text.includes(','), {
    error: 'O e-mail tem uma vírgula. Troque-a por um ponto.',
    abort: true,
  })
  .regex(z.regexes.email, 'Informe um e-mail como nome@exemplo.leg.br.');

const degrees = (limit: number, name: string): z.ZodNumber => {
  const message = `A ${name} vai de -${limit} a ${limit}.`;
  return z.number().min(-limit, message).max(limit, message);
};

export const coordinateFields = {
  latitude: degrees(90, 'latitude').nullable(),
  longitude: degrees(180, 'longitude').nullable(),
};

export interface Coordinates {
  latitude: number | null;
  longitude: number | null;
}

/** What is wrong with an input, as a pt-BR message per field path. */
export type Problems = Record<string, string>;

export const coordinateProblems = (place: Coordinates): Problems =>
  (place.latitude === null) === (place.longitude === null)
    ? {}
    : { latitude: 'Informe a latitude e a longitude juntas.' };

export const periodProblems = (period: {
  startAt: string;
  endAt: string;
}): Problems =>
  period.endAt > period.startAt
    ? {}
    : { endAt: 'O término deve ser depois do início.' };

export function problemsOf(error: z.ZodError): Problems {
  const problems: Problems = {};
  for (const issue of error.issues) {
    problems[issue.path.join('.')] ??= issue.message;
  }
  return problems;
}
