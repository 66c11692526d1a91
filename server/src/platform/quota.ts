import { formatCount } from '@agenda/contract';
import type { SelectQueryBuilder } from 'kysely';

import { rowCount } from './database/queries';
import type { Tables } from './database/tables';
import { conflict } from './errors';

/** Refuses one more of what an account holds. `words` name it, and the way out. */
export async function requireQuota<Table extends keyof Tables>(
  held: SelectQueryBuilder<Tables, Table, object>,
  max: number,
  words: string
): Promise<void> {
  const { count } = await held
    .select(rowCount.as('count'))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();
  if (count >= max) {
    throw conflict(`Você chegou ao limite de ${formatCount(max)} ${words}`);
  }
}
