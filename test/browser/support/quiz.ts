import { expect, type Locator, type Page } from '@playwright/test'
import { bundledQuestions } from '../../../src/questions/bundle'
import { DIFFICULTIES, QUIZ_LENGTH, type Question } from '../../../src/questions/question'
import { showNumber } from '../../../src/solver/numbers/show'
import { button, heading } from './app'
import { tiles } from './solver'

export type Level = 'Easy' | 'Medium' | 'Hard'

export function answerField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your answer' })
}

export function option(page: Page, value: number): Locator {
  return page.getByRole('radio').filter({ has: page.getByText(showNumber(value), { exact: true }) })
}

export function hintButton(page: Page): Locator {
  return button(page, /^Hint/)
}

export function verdict(page: Page): Locator {
  return page.getByRole('region', { name: 'Verdict' })
}

export async function expectQuestion(page: Page, number: number): Promise<void> {
  await expect(heading(page, new RegExp(`question ${number} of`))).toContainText(`${number}/10`)
}

/** From Home. */
export async function startQuiz(page: Page, level: Level): Promise<void> {
  await button(page, new RegExp(`^${level},`)).click()
  await expectQuestion(page, 1)
}

/** Finds the unanswered question on screen in the bundled bank, from its tiles. */
export async function shownQuestion(page: Page): Promise<Question> {
  const shown = await tiles(page).allTextContents()
  const terms = shown.filter((text) => text !== '?').join()
  const level = await heading(page, /question \d+ of/).getAttribute('aria-label')
  const question = DIFFICULTIES.filter((name) => level?.toLowerCase().startsWith(name))
    .flatMap(bundledQuestions)
    .find(
      (each) =>
        each.terms.map(showNumber).join() === terms && each.blankIndex === shown.indexOf('?'),
    )
  if (!question) throw new Error(`${shown.join(', ')} is not a bundled question`)
  return question
}

export function wrongAnswerTo({ options, answer }: Question): number {
  return options.find((value) => value !== answer) ?? answer + 1
}

/** Picks or types a value, without checking it. */
export async function enter(page: Page, value: number): Promise<void> {
  if (await answerField(page).isVisible()) await answerField(page).fill(`${value}`)
  else await option(page, value).click()
}

export async function check(page: Page, value: number): Promise<void> {
  await enter(page, value)
  await button(page, 'Check').click()
  await expect(verdict(page)).toBeVisible()
}

type Plan = { upTo?: number; wrong?: number[]; hinted?: number[] }

/** Plays bundled questions from the first, and presses Next after each. Questions count from 1. */
export async function play(
  page: Page,
  { upTo = QUIZ_LENGTH, wrong = [], hinted = [] }: Plan = {},
): Promise<Question[]> {
  const played: Question[] = []
  for (let number = 1; number <= upTo; number++) {
    await expectQuestion(page, number)
    const question = await shownQuestion(page)
    const right = !wrong.includes(number)
    if (hinted.includes(number)) await hintButton(page).click()
    await check(page, right ? question.answer : wrongAnswerTo(question))
    await expect(verdict(page)).toContainText(
      `${right ? 'Yes, it’s' : 'The answer is'} ${showNumber(question.answer)}`,
    )
    await button(page, 'Next').click()
    played.push(question)
  }
  return played
}
