const BEFORE_CONCLUSION = /(?<=\.) (?=The (?:next|missing) )/g
const BEFORE_EQUATION_LIST = /(?<=:) (?=[^a-z,]+=)/gi

/** A chained equation has an intermediate result: `63 × 2 + 1 = 126 + 1 = 127`. */
const BEFORE_CHAINED_EQUATION = /(?<=[a-z,]) (?=[^a-z,=]+=[^a-z,=]+=)/gi

/** Replaces some spaces in `step` with line breaks, so that its equations are easy to follow. */
export function insertLineBreaks(step: string): string {
  return step
    .replace(BEFORE_CONCLUSION, '\n')
    .replace(BEFORE_EQUATION_LIST, '\n')
    .replace(BEFORE_CHAINED_EQUATION, '\n')
}
