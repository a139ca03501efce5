export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement. Each result row is an array of column values. */
  query(statement: string, parameters: SqliteValue[]): Promise<unknown[]>;
}
