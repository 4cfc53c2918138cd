import { initializeApp } from 'firebase/app'
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite'
import { once } from 'node:events'
import { createServer, request } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import * as v from 'valibot'

import { EMULATOR } from '../../dev/emulator'
import { firestoreSource } from '../../src/questions/firestoreSource'
import { questionSchema } from '../../src/questions/schema'
import { createDevice, settle } from '../fixtures/device'
import { seedDevProject } from './devSeed'
import { NUMERIC, questionRow, questionRows } from './rows'
import { freshProject, seedQuestions } from './seed'

const DENY_ALL = `service cloud.firestore { match /{path=**} { allow read: if false; } }`

let app
let projectId
let relay
let warn

// What is logged below is then the app's own doing.
setLogLevel('silent')

beforeEach(async () => {
  projectId = freshProject()
  app = await createDevice().launch()
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
})

afterEach(() => {
  jest.restoreAllMocks()
  relay?.close().closeAllConnections()
})

function sourceAt(port = EMULATOR.port) {
  const firestore = getFirestore(initializeApp({ projectId }, freshProject()))
  connectFirestoreEmulator(firestore, EMULATOR.host, port)
  return firestoreSource(firestore)
}

/** A slow network: each request reaches the emulator only once `hold` has resolved. */
async function sourceHeldBy(hold) {
  relay = createServer(async (incoming, outgoing) => {
    await hold()
    const { url: path, method, headers } = incoming
    const forward = request({ ...EMULATOR, path, method, headers }, (reply) => {
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers))
    })
    incoming.pipe(forward)
  })
  await once(relay.listen(0, EMULATOR.host), 'listening')
  return jest.fn(sourceAt(relay.address().port))
}

/** Loads a quiz, checks that it is ten different valid questions, and tells where they came from. */
async function load(source = sourceAt(), difficulty = 'easy') {
  let fetched = []
  const { questions, offline } = await app.loadQuestions(
    difficulty,
    async (level) => (fetched = await source(level)),
  )
  expect(v.parse(v.array(questionSchema), questions)).toMatchObject(Array(10).fill({ difficulty }))
  expect(new Set(questions.map(({ id }) => id)).size).toBe(10)

  const origins = {}
  for (const { id, source } of questions) {
    const origin =
      source === 'bundled' ? 'bundle' : fetched.some((row) => row.id === id) ? 'online' : 'cache'
    origins[origin] = (origins[origin] ?? 0) + 1
  }
  return { ...origins, toast: offline }
}

const logged = () => warn.mock.calls.join('\n')
const cachedNumbers = () => app.cachedQuestions('easy').map(({ terms }) => terms[0])

describe('a draw', () => {
  test('of ten valid rows is the whole quiz, with no toast', async () => {
    await seedQuestions(projectId, [...questionRows(9), questionRow(10, NUMERIC)])
    expect(await load()).toEqual({ online: 10, toast: false })
    expect(logged()).toBe('')
  })

  test.each([
    ['starts at the random point', 0.003, [3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
    ['wraps around past the last row', 0.0175, [18, 19, 20, 1, 2, 3, 4, 5, 6, 7]],
    ['wraps around from beyond every row', 0.9, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]],
  ])('%s', async (_, start, expected) => {
    await seedQuestions(projectId, questionRows(20))
    const source = sourceAt()
    const fromStart = (level) => {
      jest.spyOn(Math, 'random').mockReturnValueOnce(start)
      return source(level)
    }
    expect(await load(fromStart)).toEqual({ online: 10, toast: false })
    expect(cachedNumbers()).toEqual(expected)
  })

  test('leaves out inactive rows, other levels and rows with no randomKey', async () => {
    const { randomKey: _randomKey, ...keyless } = questionRow(4)
    const others = [
      keyless,
      questionRow(5, { active: false }),
      questionRow(6, { difficulty: 'hard' }),
    ]
    await seedQuestions(projectId, [...questionRows(3), ...others])
    expect(await load()).toEqual({ online: 3, bundle: 7, toast: true })
    expect(cachedNumbers().sort()).toEqual([1, 2, 3])
  })

  test('takes one of the rows that share an id', async () => {
    await seedQuestions(projectId, [...questionRows(9), questionRow(10, { id: 'online-1' })])
    expect(await load()).toEqual({ online: 9, bundle: 1, toast: true })
    expect(cachedNumbers()).toHaveLength(9)
    expect(logged()).toMatch(/Dropped question questions\/row-[09]: .*online-1/)
  })

  test('reads a timestamp in updatedAt', async () => {
    const updatedAt = '2026-11-05T10:20:30.400Z'
    await seedQuestions(projectId, questionRows(10, { updatedAt: new Date(updatedAt) }))
    expect(await load()).toEqual({ online: 10, toast: false })
    expect(app.cachedQuestions('easy')[0]).toMatchObject({ updatedAt })
  })

  test('from an empty collection is filled from the bundle', async () => {
    await seedQuestions(projectId, [])
    expect(await load()).toEqual({ bundle: 10, toast: true })
    expect(logged()).toBe('')
  })

  test('from the dev seed always meets one malformed row on Medium, and none elsewhere', async () => {
    await seedDevProject(projectId)
    expect(await load(sourceAt(), 'easy')).toEqual({ online: 10, toast: false })
    expect(await load(sourceAt(), 'hard')).toEqual({ online: 10, toast: false })
    for (let quiz = 0; quiz < 5; quiz++) {
      expect(await load(sourceAt(), 'medium')).toMatchObject({ online: 9, toast: true })
    }
  })
})

test.each([
  ['no id', { id: undefined }, 'id'],
  ['a blank prompt', { prompt: ' ' }, 'prompt'],
  ['an endless prompt', { prompt: 'x'.repeat(100_000) }, 'prompt'],
  ['terms as one string', { terms: '1, 2, 3' }, 'terms'],
  ['a term as a string', { terms: [1, '2', 3] }, 'terms.1'],
  ['an infinite term', { terms: [1, 2, Infinity] }, 'terms.2'],
  ['a blank past the end', { blankIndex: 5 }, 'blankIndex'],
  ['an unknown answer type', { answerType: 'essay' }, 'answerType'],
  ['three options', { options: [50, 51, 52] }, 'four options'],
  ['an option twice', { options: [50, 50, 51, 52] }, 'the same'],
  ['options on a numeric question', { answerType: 'numeric' }, 'has none'],
  ['an answer that is no option', { answer: 7 }, 'not among the options'],
  ['an answer as a string', { answer: '50' }, 'answer'],
  ['NaN for an answer', { ...NUMERIC, answer: NaN }, 'answer'],
  ['an answer too large to type', { ...NUMERIC, answer: 2e12 }, 'answer'],
  ['a null hint', { hint: null }, 'hint'],
  ['no steps', { steps: [] }, 'steps'],
  ['a date that is not ISO', { updatedAt: '5 March' }, 'updatedAt'],
])('a row with %s is dropped, and the log says why', async (_, overrides, reason) => {
  const fields = Object.entries(questionRow(10, overrides)).filter(
    ([, value]) => value !== undefined,
  )
  await seedQuestions(projectId, [...questionRows(9), Object.fromEntries(fields)])
  expect(await load()).toEqual({ online: 9, bundle: 1, toast: true })
  expect(cachedNumbers()).toHaveLength(9)
  expect(logged()).toMatch(new RegExp(`^Dropped question questions/row-9: .*\\b${reason}`, 's'))
})

describe('a failed fetch', () => {
  test('that is refused permission is filled from the cache, then the bundle', async () => {
    await seedQuestions(projectId, questionRows(6))
    expect(await load()).toEqual({ online: 6, bundle: 4, toast: true })
    await seedQuestions(projectId, questionRows(10), DENY_ALL)
    expect(await load()).toEqual({ cache: 6, bundle: 4, toast: true })
    expect(logged()).toMatch(/Could not fetch easy questions: .*permission-denied/)
  })

  test('from a closed port is filled from the cache', async () => {
    await seedQuestions(projectId, questionRows(10))
    const source = await sourceHeldBy(() => {})
    expect(await load(source)).toEqual({ online: 10, toast: false })
    relay.close().closeAllConnections()
    expect(await load(source)).toEqual({ cache: 10, toast: true })
    expect(logged()).toMatch(/Could not fetch easy questions: FirebaseError/)
  })

  test('whose reply never comes is given up', async () => {
    const source = await sourceHeldBy(() => new Promise(() => {}))
    expect(await load(source)).toEqual({ bundle: 10, toast: true })
    expect(logged()).toContain('No reply in 5000 ms')
  })

  test('whose two queries only together pass the limit is given up, and its late reply ignored', async () => {
    await seedQuestions(projectId, questionRows(9))
    const source = await sourceHeldBy(() => sleep(3000))
    expect(await load(source)).toEqual({ bundle: 10, toast: true })

    expect(await source.mock.results[0].value).toHaveLength(9)
    await settle()
    expect(cachedNumbers()).toEqual([])
  })
})
