import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isOutage } from '../database/open';
import { AlreadySaved, Refusal } from '../errors';

const GENERIC_MESSAGES: Record<number, string> = {
  403: 'Este pedido não foi autorizado. Recarregue a página.',
  404: 'Endereço não encontrado.',
  413: 'O conteúdo enviado é grande demais.',
  415: 'Formato de envio não aceito.',
  429: 'Muitos pedidos em pouco tempo. Aguarde um instante.',
};

export const genericRefusal = (status: number): Refusal => {
  const message = GENERIC_MESSAGES[status];
  return message
    ? new Refusal(status, message)
    : new Refusal(400, 'Pedido inválido.');
};

/** Turns any error into what the caller may be told. */
export function refusalFor(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode < 500) {
    return genericRefusal(statusCode);
  }
  request.log.error(
    { err: error, method: request.method, route: request.routeOptions.url },
    'request failed'
  );
  return isOutage(error)
    ? new Refusal(
        503,
        'O serviço está indisponível no momento. Tente de novo em instantes.'
      )
    : new Refusal(500, 'Ocorreu um erro inesperado. Tente de novo.');
}

export function sendRefusal(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { status, message, fields } = refusalFor(error, request);
  const saved = error instanceof AlreadySaved ? error.saved : undefined;
  void reply
    .code(status)
    .type('application/json')
    .send({ message, fields, saved });
}
