import type { Pattern } from '../../solver'

export const NO_PATTERN = 'No known pattern found'

type Answer = { name: string; terms: string; fill: 'correctWash' | 'goldWash' }

/** What the learner came for: the value of the blank, if there was one, and the next terms. */
export function answersOf({ drawing, nextText }: Pattern): Answer[] {
  const found = drawing.tiles.find((tile) => tile.role === 'found')
  const next: Answer = { name: 'Next', terms: nextText.join(', '), fill: 'goldWash' }
  return found ? [{ name: 'Missing', terms: found.text, fill: 'correctWash' }, next] : [next]
}
