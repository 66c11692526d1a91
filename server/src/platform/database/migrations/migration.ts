/** SQL statements, given the engine's spelling of the few types that differ. */
export type Migration = (types: {
  serial: string;
  bytes: string;
  clustered: string;
  /** Statements that make integer columns 64 bits wide, as SQLite's are. */
  widen(table: string, ...columns: string[]): string;
}) => string;
