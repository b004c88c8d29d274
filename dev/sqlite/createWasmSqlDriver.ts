import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, SqlValue } from '../../src/device/SqlDriver';

const MAX_CACHED_STATEMENT_COUNT = 200;

/** Adapts an open sqlite-wasm database, and caches its prepared statements. */
export function createWasmSqlDriver(database: Database): SqlDriver {
  // Insertion order is the order of last use.
  const statementsBySql = new Map<string, PreparedStatement>();

  function getStatement(sql: string): PreparedStatement {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.delete(sql);
    statementsBySql.set(sql, statement);
    for (const [oldestSql, oldestStatement] of statementsBySql) {
      if (statementsBySql.size <= MAX_CACHED_STATEMENT_COUNT) {
        break;
      }
      oldestStatement.finalize();
      statementsBySql.delete(oldestSql);
    }
    return statement;
  }

  function readRows(sql: string, params: SqlValue[]): SqlValue[][] {
    const statement = getStatement(sql);
    try {
      if (params.length > 0) {
        statement.bind(params);
      }
      const rows: SqlValue[][] = [];
      while (statement.step()) {
        rows.push(statement.get([]) as SqlValue[]);
      }
      return rows;
    } finally {
      statement.reset(true);
    }
  }

  return {
    execute: (sql, params) => new Promise((resolve) => resolve(readRows(sql, params))),
  };
}
