import { type Formula, pair } from '../rules/formula'
import { type Idea, LAST, SECOND_LAST, type Shape, shape, THIRD_LAST, X } from '../rules/shape'

// Shapes for terms that come in groups, where the last of each group is made from the others.

function groupsOf(size: number, word: string): (cost: number, closing: Formula) => Shape {
  const idea: Idea = {
    id: 'groups',
    name: `Groups of ${word}`,
    hint: 'Cut the series into small groups. How is the last number of each made from the rest?',
  }
  return (cost, closing) => shape(idea, cost, ...Array<Formula>(size - 1).fill(X), closing)
}

const twos = groupsOf(2, 'two')
const threes = groupsOf(3, 'three')
const fours = groupsOf(4, 'four')

export const groupShapes: Shape[] = [
  twos(4, pair(LAST, '+', X)),
  twos(4, pair(LAST, '×', X)),
  twos(5, pair(LAST, '÷', X)),
  twos(5, pair(X, '−', LAST)),
  twos(7, pair(X, '÷', LAST)),
  twos(7, pair(pair(LAST, '^', 2), '+', X)),
  twos(8, pair(pair(LAST, '^', 3), '+', X)),
  threes(5, pair(pair(SECOND_LAST, '+', LAST), '×', X)),
  threes(5, pair(pair(SECOND_LAST, '×', LAST), '+', X)),
  threes(8, pair(pair(SECOND_LAST, '+', X), '×', LAST)),
  threes(6, pair(pair(SECOND_LAST, '−', LAST), '×', X)),
  threes(6, pair(pair(LAST, '−', SECOND_LAST), '×', X)),
  threes(6, pair(pair(SECOND_LAST, '÷', LAST), '×', X)),
  threes(6, pair(pair(LAST, '÷', SECOND_LAST), '×', X)),
  threes(7, pair(pair(X, '−', SECOND_LAST), '−', LAST)),
  fours(7, pair(pair(pair(THIRD_LAST, '+', SECOND_LAST), '+', LAST), '×', X)),
  fours(7, pair(pair(pair(THIRD_LAST, '÷', SECOND_LAST), '÷', LAST), '×', X)),
]
