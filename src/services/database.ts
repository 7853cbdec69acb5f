export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

export interface Database {
  /** Opens or creates the database with foreign keys on. May be called again after a failure. */
  openConnection(): Promise<void>;
  /** `sql` is one SELECT without parameters, because Android binds every SELECT parameter as text. */
  selectRows(sql: string): Promise<SqlRow[]>;
  /** Commits all of `statements`, or rejects and commits none. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
}
