import * as v from 'valibot'

/** An ISO 8601 date, with or without a time, that can be formatted without throwing. */
export const isoDate = v.pipe(
  v.string(),
  v.check(
    (text) => /^\d{4}-\d\d-\d\d(T|$)/.test(text) && !Number.isNaN(Date.parse(text)),
    'Expected an ISO date',
  ),
)

export function isoNow(): string {
  return new Date().toISOString()
}
