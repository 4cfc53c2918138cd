/** A way to choose among options without solving anything: pick whichever it scores highest. */
type Trick = (option: number, options: number[]) => number

function distances(option: number, options: number[]): number[] {
  return options.filter((other) => other !== option).map((other) => Math.abs(other - option))
}

const total = (values: number[]): number => values.reduce((sum, value) => sum + value, 0)
const loneliness: Trick = (option, options) => Math.min(...distances(option, options))
const offCentre: Trick = (option, options) => Math.abs(option * options.length - total(options))

function ranked(rank: number): Trick {
  return (option, options) => Number(options.filter((other) => other < option).length === rank)
}

export const TRICKS: Record<string, Trick> = {
  smallest: ranked(0),
  'second smallest': ranked(1),
  'second largest': ranked(2),
  largest: ranked(3),
  'nearest the mean': (option, options) => -offCentre(option, options),
  'furthest from the mean': offCentre,
  'in the closest pair': (option, options) => -loneliness(option, options),
  'furthest from any other': loneliness,
  'nearest to all others': (option, options) => -total(distances(option, options)),
  'odd or even like most': (option, options) =>
    distances(option, options).filter((gap) => gap % 2 === 0).length,
}

/** The chance that a trick picks the answer, with ties broken at random. */
export function luck(trick: Trick, options: number[], answer: number): number {
  const best = Math.max(...options.map((option) => trick(option, options)))
  const picks = options.filter((option) => trick(option, options) === best)
  return picks.includes(answer) ? 1 / picks.length : 0
}
