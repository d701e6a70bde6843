const MAX_VARIABLES = 999;

/** What SQLite 3.9, or Android's wrapper around it, does not take. */
const unsupported = {
  UPSERT: /\bON\s+CONFLICT\s*(\(|DO\b)/i,
  RETURNING: /\bRETURNING\b/i,
  JSON: /\bjsonb?(_\w+)?\s*\(|->/i,
  'FTS5 or R*Tree': /\bUSING\s+(fts5|rtree)/i,
  'window functions': /\)\s*(OVER\b|FILTER\s*\()/i,
  'row values':
    /(\b(WHERE|AND|OR|ON|SET|NOT)|[(,])\s*\(\s*[\w.]+\s*(,\s*[\w.]+\s*)+\)\s*([<>=!]|(NOT\s+)?IN\b)/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'DROP or RENAME COLUMN': /\bALTER\s+TABLE\s+\S+\s+(DROP|RENAME\s+(?!TO\b))/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'generated columns': /\bGENERATED\s+ALWAYS\b|\)\s*(STORED|VIRTUAL)\b/i,
  'STRICT tables': /[),]\s*STRICT\b/i,
  MATERIALIZED: /\bMATERIALIZED\b/i,
  'RIGHT or FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
  'newer functions':
    /\b(iif|unixepoch|format|concat(_ws)?|string_agg|substring|octet_length|floor|ceil(ing)?|trunc|sqrt|pow(er)?|mod|sign|ln|log|exp|sin|cos|tan|radians|pragma_\w+)\s*\(|\bsqlite_schema\b/i,
  savepoints: /^\s*(SAVEPOINT|RELEASE|ROLLBACK\s+TO)\b/i,
  'a semicolon after a transaction word': /^\s*(BEGIN|COMMIT|ROLLBACK);/i,
};

export function checkSuitsOldestSqlite(sql) {
  const bare = sql.replace(/'[^']*'|"[^"]*"|--.*/g, 'x');
  for (const [feature, pattern] of Object.entries(unsupported)) {
    if (pattern.test(bare)) {
      throw new Error(`Older Android phones lack ${feature}.`);
    }
  }
}

export function checkVariableCount(params) {
  if (params.length > MAX_VARIABLES) {
    throw new Error(`too many SQL variables: ${params.length}`);
  }
}

/** Android binds real types only to statements that begin with one of these words. */
export function keepsTypesOnAndroid(sql) {
  return /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
}
