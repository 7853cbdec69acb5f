/** What sql.js accepts and Android does not: SQLite 3.9 on API 24, dispatched on the first word. */
const UNSUPPORTED_SQL: Record<string, RegExp> = {
  'a first word that Android cannot dispatch': /^(?!(SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP)\s)/i,
  'more than one statement': /;/,
  UPSERT: /\bON CONFLICT\b.*\bDO\b/is,
  RETURNING: /\bRETURNING\b/i,
  'a window function': /\bOVER\s*\(/i,
  'a JSON function': /\bjson\w*\s*\(|->/i,
  'a STRICT table': /\)\s*STRICT\b/i,
  'RENAME COLUMN or DROP COLUMN': /\b(RENAME|DROP) COLUMN\b/i,
  'a TRUE or FALSE literal': /\b(TRUE|FALSE)\b/i,
};

export function assertPhoneSupportsSql(sql: string): void {
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SQL)) {
    if (pattern.test(sql)) {
      throw new Error(`SQL uses ${feature}, which fails on Android: ${sql}`);
    }
  }
}
