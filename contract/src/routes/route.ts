import * as z from 'zod';

import { recordId } from '../fields';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface Details {
  /** Unset, a route needs a complete profile, and under /staff the flag. */
  access?: 'public' | 'signedIn';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Only its fields are sent. Where it is unset or undefined, 204 is. */
  response?: z.ZodType;
  /** The OpenAPI document does not describe the response. */
  opaque?: true;
}

export interface Route extends Details {
  method: Method;
  path: string;
  params?: z.ZodObject;
}

const byId = z.object({ id: recordId });

type ParamsIn<Path> = Path extends `${string}/:id${string}`
  ? { params: typeof byId }
  : unknown;

/** A path may name one record, as `:id`. */
export const route = <
  Verb extends Method,
  Path extends string,
  Given extends Details = Record<never, never>,
>(
  method: Verb,
  path: Path,
  details?: Given
): { method: Verb; path: string } & Given & ParamsIn<Path> =>
  ({
    method,
    path,
    ...(path.includes('/:id') && { params: byId }),
    ...details,
  }) as { method: Verb; path: string } & Given & ParamsIn<Path>;

/** A part of the request, as its handler gets it. */
export type Parsed<R, Part extends 'params' | 'query' | 'body'> =
  R extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export type ResponseOf<R> = R extends { response: infer Schema }
  ? z.output<Schema>
  : void;

type BodyPart<Body> = undefined extends Body ? { body?: Body } : { body: Body };

/** What a caller gives: the parts that the route has, and no other. */
export type InputOf<R> = (R extends { params: infer Schema }
  ? { params: z.input<Schema> }
  : { params?: never }) &
  (R extends { query: infer Schema }
    ? { query?: Partial<z.output<Schema>> }
    : { query?: never }) &
  (R extends { body: infer Schema }
    ? BodyPart<z.input<Schema>>
    : { body?: never });
