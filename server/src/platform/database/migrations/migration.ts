/** SQL statements, given the engine's spelling of the few types that differ. */
export type Migration = (types: {
  serial: string;
  bytes: string;
  clustered: string;
}) => string;
