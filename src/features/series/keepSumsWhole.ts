const SUM = /\S+(?: [+−×÷=] \S+)+/g
/** About what fits on a line of the narrowest phone. */
const LONGEST_UNBROKEN = 22

function unbroken(text: string): string {
  return text.length > LONGEST_UNBROKEN ? text : text.replace(/ /g, '\u00A0')
}

/** Keeps a short sum on one line, and lets a longer one break only before an equals sign. */
export function keepSumsWhole(text: string): string {
  return text.replace(SUM, (sum) =>
    unbroken(sum)
      .split(/ (?==)/)
      .map(unbroken)
      .join(' '),
  )
}
