import type { SqlConnection } from '../../repositories/sqlConnection';

export interface DatabaseDriver {
  /** Creates the database when none has `name`. */
  openDatabase(name: string): Promise<SqlConnection>;
}
