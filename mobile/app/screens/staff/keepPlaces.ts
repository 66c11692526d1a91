export type Placed<Row> = Row & { gone?: boolean };

/** The new rows, with those that left and are to stay put back where they were. */
export function keepPlaces<Row extends { id: string }>(
  before: Row[],
  now: Row[],
  stays: (row: Row) => boolean
): Placed<Row>[] {
  const listed = new Set(now.map(({ id }) => id));
  const behind = new Map<string | undefined, Placed<Row>[]>();
  let previous: string | undefined;
  for (const row of before) {
    if (listed.has(row.id)) {
      previous = row.id;
    } else if (stays(row)) {
      behind.set(previous, [
        ...(behind.get(previous) ?? []),
        { ...row, gone: true },
      ]);
    }
  }
  return [
    ...(behind.get(undefined) ?? []),
    ...now.flatMap((row) => [row, ...(behind.get(row.id) ?? [])]),
  ];
}
