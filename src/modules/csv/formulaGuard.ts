/**
 * Matches text that a spreadsheet would evaluate. The export prefixes it with an apostrophe. Text
 * that only looks guarded (`'=1`) matches too, which makes `removeFormulaGuard` an exact inverse.
 * The pattern has no end anchor, unlike papaparse's default, which misses multi-line text.
 */
export const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
