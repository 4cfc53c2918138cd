import type { Pattern } from '../../solver'

export const NO_PATTERN = 'No known pattern found'

type Answer = { name: string; terms: string; fill: 'correctWash' | 'goldWash' }

/** The value of the blank and the predicted terms. A pattern has at least one of the two. */
export function getAnswers({ drawing, nextText }: Pattern): Answer[] {
  const filledBlank = drawing.tiles.find((tile) => tile.role === 'found')
  const answers: Answer[] = [
    { name: 'Missing', terms: filledBlank?.text ?? '', fill: 'correctWash' },
    { name: 'Next', terms: nextText.join(', '), fill: 'goldWash' },
  ]
  return answers.filter(({ terms }) => terms !== '')
}
