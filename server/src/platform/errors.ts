import type { Problems } from '@agenda/contract';

/** A request turned down, with a pt-BR message for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: Problems
  ) {
    super(message);
  }
}

/** A create was repeated with other data, after its first answer was lost. */
export class AlreadySaved extends Refusal {
  constructor(readonly saved: unknown) {
    super(409, 'Este pedido já foi registrado com outros dados.');
  }
}

/** A problem that the operator can fix, told in one line with no stack. */
export class OperatorError extends Error {}

export const conflict = (message: string, field?: string): Refusal =>
  new Refusal(409, message, field ? { [field]: message } : undefined);

export function invalid(problems: Problems): Refusal {
  const { '': aboutWholeInput, ...fields } = problems;
  const [first = 'Dados inválidos.', ...others] = Object.values(fields);
  if (aboutWholeInput) {
    return new Refusal(400, 'Dados inválidos.');
  }
  const message = others.length ? 'Confira os campos indicados.' : first;
  return new Refusal(400, message, fields);
}

export function requireValid(problems: Problems): void {
  if (Object.keys(problems).length) {
    throw invalid(problems);
  }
}

export function found<Row>(row: Row | undefined, message: string): Row {
  if (row === undefined) {
    throw new Refusal(404, message);
  }
  return row;
}

export const errorCode = (error: unknown): string =>
  String((error as { code?: unknown } | null)?.code ?? '');

export const alreadyDecided = (): Refusal =>
  conflict('Este pedido já foi decidido ou cancelado.');
