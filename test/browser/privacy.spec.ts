import { expect, test } from '@playwright/test'

import { DEV_PROJECT, EMULATOR } from '../../dev/emulator'
import { answerDialog, button, heading, tab } from './support/app'
import { play, startQuiz } from './support/quiz'
import { openSolver, solve } from './support/solver'

const QUERY_URL = `http://${EMULATOR.host}:${EMULATOR.port}/v1/projects/${DEV_PROJECT}/databases/(default)/documents:runQuery`
const OWN_FILE = /^\/(favicon\.ico|_expo\/static\/[\w/-]+\.(js|css)|assets\/[^?]+\.(ttf|png))?$/
const PLAIN_HEADER =
  /^(accept.*|content-type|origin|referer|user-agent|sec-.*|x-goog-(api-client|request-params)|google-cloud-resource-prefix)$/

const filter = (fieldPath, value) => ({
  fieldFilter: { field: { fieldPath }, op: expect.any(String), value },
})
const QUESTION_QUERY = {
  structuredQuery: {
    from: [{ collectionId: 'questions' }],
    where: {
      compositeFilter: {
        op: 'AND',
        filters: [
          filter('difficulty', { stringValue: 'hard' }),
          filter('active', { booleanValue: true }),
          filter('randomKey', { doubleValue: expect.any(Number) }),
        ],
      },
    },
    orderBy: ['randomKey', '__name__'].map((fieldPath) => ({
      field: { fieldPath },
      direction: 'ASCENDING',
    })),
    limit: expect.any(Number),
  },
}

async function walkTheApp(page) {
  await openSolver(page)
  await solve(page, '8675309, 8675319, 8675329')
  await button(page, 'History').click()
  await button(page, 'Clear all').click()
  await answerDialog(page, 'Clear')
  await button(page, 'Back').click()
  await tab(page, 'Home').click()

  // A change of connection is what would set off NetInfo's probe.
  for (const offline of [true, false]) {
    await page.context().setOffline(offline)
    await expect(page.getByRole('status')).toBeVisible({ visible: offline })
  }

  await startQuiz(page, 'Hard')
  await play(page, { wrong: [2], hinted: [1] })
  await button(page, /^Question 2,/).click()
  await button(page, 'Open in Solver').click()
  await button(page, 'Back').click()
  await button(page, 'Retry').click()
  await play(page, { upTo: 1 })
  await button(page, 'Close the quiz').click()
  await answerDialog(page, 'Leave')

  await tab(page, 'IQ').click()
  await tab(page, 'Home').click()
  await button(page, 'Settings').click()
  await page.getByRole('switch').click()
  await button(page, /^Reset quiz progress/).click()
  await answerDialog(page, 'Reset')
  await button(page, /^About/).click()
  await expect(heading(page, 'About Numhop')).toBeVisible()
}

test('the only request reads questions, and says nothing of the learner', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = []
  const sockets = []
  context.on('request', (request) => requests.push(request))
  page.on('websocket', (socket) => sockets.push(socket.url()))
  await walkTheApp(page)

  const isOwnFile = (request) =>
    request.method() === 'GET' &&
    !['fetch', 'xhr'].includes(request.resourceType()) &&
    OWN_FILE.test(request.url().replace(baseURL, ''))
  const calls = requests.filter((request) => !isOwnFile(request))

  // Two quizzes, each with a second query if its draw wraps around.
  expect([2, 3, 4]).toContain(calls.length)
  for (const call of calls) {
    expect(call.url()).toBe(QUERY_URL)
    expect(JSON.parse(call.postData())).toEqual(QUESTION_QUERY)
    expect(Object.keys(call.headers()).filter((name) => !PLAIN_HEADER.test(name))).toEqual([])
  }
  expect(sockets).toEqual([])
  expect(await context.cookies()).toEqual([])
})
