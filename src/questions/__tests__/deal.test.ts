import { seededRandom } from '../../../scripts/lib/random'
import { questionRow } from '../../../test/emulator/rows'
import { deal } from '../deal'

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index)
const stock = (from, to) => range(from, to).map((n) => questionRow(n, { id: String(n) }))
const dealFrom = (pools) => deal({ online: [], cached: [], bundled: [], shownIds: [], ...pools })
const numbers = ({ questions }) => questions.map(({ id }) => Number(id)).sort((a, b) => a - b)

beforeEach(() => {
  const random = seededRandom(1)
  jest.spyOn(Math, 'random').mockImplementation(() => random.int(0, 999_999) / 1e6)
})

test('ten online questions are the quiz, seen or not', () => {
  const dealt = dealFrom({ online: stock(1, 10), bundled: stock(101, 140), shownIds: ['1'] })
  expect(numbers(dealt)).toEqual(range(1, 10))
  expect(dealt.offline).toBe(false)
})

test('a short draw is filled from the cache and then the bundle', () => {
  const dealt = dealFrom({ online: stock(1, 4), cached: stock(3, 9), bundled: stock(101, 140) })
  expect(numbers(dealt).filter((n) => n < 100)).toEqual(range(1, 9))
  expect(dealt).toMatchObject({ questions: { length: 10 }, offline: true })
})

test('unseen questions come first, then those unseen for longest', () => {
  const shownIds = ['5', '108', '2', '1', '109', '3', '4']
  const dealt = dealFrom({ cached: stock(1, 5), bundled: stock(101, 109), shownIds })
  expect(numbers(dealt)).toEqual([2, 5, ...range(101, 108)])
})

test('a question is not repeated under another id', () => {
  const online = [...stock(1, 9), questionRow(1, { id: '99' })]
  expect(numbers(dealFrom({ online, bundled: stock(101, 101) }))).toEqual([...range(1, 9), 101])
})

test('neighbours differ in kind even when one kind is half the quiz', () => {
  const online = stock(1, 10).map((question, index) => ({ ...question, kind: 'aaaaabbbcc'[index] }))
  for (let quiz = 0; quiz < 100; quiz++) {
    const kinds = dealFrom({ online }).questions.map(({ kind }) => kind)
    expect(kinds.join('')).not.toMatch(/(.)\1/)
  }
})

test('a quiz of one kind is still dealt whole', () => {
  const online = stock(1, 10).map((question) => ({ ...question, kind: 'same' }))
  expect(numbers(dealFrom({ online }))).toEqual(range(1, 10))
})

test('the right option lands in each place about equally often', () => {
  const places = [0, 0, 0, 0]
  for (let quiz = 0; quiz < 200; quiz++) {
    for (const { options, answer } of dealFrom({ online: stock(1, 10) }).questions) {
      places[options.indexOf(answer)]++
    }
  }
  expect(Math.min(...places)).toBeGreaterThan(450)
})
