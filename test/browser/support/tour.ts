import { expect, type Locator, type Page } from '@playwright/test'
import { largeHistory } from '../../fixtures/largeHistory'
import { answerDialog, button, fillDisk, heading, openApp, openAppWith, tab } from './app'
import { ask, DOUBLING, WORD_PROBLEM } from './editorQuestions'
import { answerField, check, hintButton, play, startQuiz } from './quiz'
import { openSolver, result, solve } from './solver'

/** Called in each state, with the button that must be in reach there. */
type Stop = (state: string, mainButton: Locator) => Promise<void>

const series = (length: number, term: (n: number) => number | string) =>
  Array.from({ length }, (_, index) => term(index + 1)).join(', ')

export const solved = {
  quadratic: '2, 6, 12, 20, 30',
  blank: '9, 11, 20, 31, ?, 82',
  strands: '2, 2, 6, 4, 18, 8, 54',
  cubic: '0, 7, 26, 63, 124',
  captions: '5, 12, 31, 68',
  'long hops': '10, 18, 42, 114, 330',
  fractions: '1/2, 2/3, 3/4, 4/5',
  'thirty terms': series(30, (n) => n * n + n),
  'thirteen digits': series(4, (n) => -1e12 + (n - 1) * 123_456_789_012),
  'scientific notation': '1000000, 1000000000, 1000000000000',
  suspect: '196, 169, 144, 121, 100, 80, 64',
}

/** Between them, these pass through every screen in every state. */
export const tours: Record<string, (page: Page, stop: Stop) => Promise<void>> = {
  async 'Home, Settings and About'(page, stop) {
    await openApp(page)
    await stop('home', tab(page, 'Solver'))
    await page.context().setOffline(true)
    await expect(page.getByRole('status')).toBeVisible()
    await stop('home offline', tab(page, 'Solver'))
    await button(page, 'Settings').click()
    await stop('settings', button(page, 'Back'))
    await button(page, /^Reset quiz progress/).click()
    await stop('reset dialog', button(page, 'Reset'))
    await answerDialog(page, 'Reset')
    await stop('reset done', button(page, 'Back'))
    await button(page, /^About/).click()
    await stop('about', button(page, 'Back'))
  },

  async 'Solver and History'(page, stop) {
    await openSolver(page)
    await stop('solver', button(page, 'Solve'))
    await button(page, 'History').click()
    await stop('history empty', button(page, 'Back'))
    await button(page, 'Back').click()
    await solve(page, '1, 2, abc')
    await stop('solver error', page.getByRole('alert'))
    for (const [name, text] of Object.entries(solved)) {
      await solve(page, text)
      await stop(`solver ${name}`, result(page).getByRole('heading'))
    }
    await solve(page, '2, 3, 5')
    await button(page, /^Also fits/).click()
    await stop('solver rivals', button(page, 'History'))
    await button(page, 'History').click()
    await stop('history', button(page, 'Clear all'))
    await button(page, 'Clear all').click()
    await stop('clear dialog', button(page, 'Clear'))
  },

  async 'a choice question'(page, stop) {
    await ask(page, DOUBLING)
    await stop('question', button(page, 'Check'))
    await button(page, 'Check').click()
    await stop('nothing chosen', button(page, 'Check'))
    for (const state of ['first hint', 'second hint']) {
      await hintButton(page).click()
      await stop(state, button(page, 'Check'))
    }
    await check(page, 95)
    await stop('wrong answer', button(page, 'Next'))
    await button(page, 'Show explanation').click()
    await stop('explanation', button(page, 'Next'))
    await button(page, 'Close the quiz').click()
    await stop('leave dialog', button(page, 'Leave'))
  },

  async 'a typed question'(page, stop) {
    await ask(page, WORD_PROBLEM)
    await answerField(page).fill('abc')
    await stop('typing', answerField(page))
    await button(page, 'Check').click()
    await stop('not a number', button(page, 'Check'))
    await check(page, 48)
    await stop('right answer', button(page, 'Next'))
  },

  async 'the wait for questions'(page, stop) {
    await openApp(page)
    await page.route('**/*:runQuery*', () => {})
    await button(page, /^Hard/).click()
    await expect(page.getByRole('progressbar')).toBeVisible()
    await stop('waiting', button(page, 'Close the quiz'))
  },

  async 'Results and a first estimate'(page, stop) {
    await openApp(page)
    await startQuiz(page, 'Hard')
    await play(page, { wrong: [3, 4], hinted: [1, 6] })
    await stop('results', button(page, 'Retry'))
    await button(page, /^Question 3,/).click()
    await stop('review', button(page, 'Retry'))
    await button(page, 'Open in Solver').click()
    await stop('review in solver', button(page, 'Back'))
    await button(page, 'Back').click()
    await button(page, 'IQ').click()
    await stop('iq after 1', tab(page, 'Home'))
  },

  async 'IQ over time'(page, stop) {
    for (const quizzes of [0, 2, 300]) {
      await openAppWith(page, largeHistory(quizzes, 0))
      await tab(page, 'IQ').click()
      await expect(heading(page, 'IQ estimate')).toBeVisible()
      await stop(`iq after ${quizzes}`, tab(page, 'Home'))
    }
    await tab(page, 'Home').click()
    await stop('home played', tab(page, 'IQ'))
  },

  async 'trouble with storage'(page, stop) {
    await openAppWith(page, { 'numhop.solves': '{"version":1,"reco' })
    await stop('damaged data', button(page, 'OK'))
    await button(page, 'OK').click()
    await button(page, 'Settings').click()
    await fillDisk(page)
    await page.getByRole('switch').click()
    await stop('failed save', button(page, 'Try again'))
  },
}

/** Waits for entrances and a dialog's fade to end, but not for the bar that fills during a wait. */
export async function settle(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const fading = document.querySelector('[aria-modal] [aria-label]')
    const moving = document
      .getAnimations()
      .some(
        (each) => each.playState === 'running' && Number(each.effect?.getTiming().duration) < 1000,
      )
    return !moving && (!fading || getComputedStyle(fading).opacity === '1')
  })
}

/** The browser's own text size setting, which the app follows as it does a phone's. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  const browser = await page.context().newCDPSession(page)
  await browser.send('Page.enable')
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } })
}
