import * as v from 'valibot'

const FORMAT_VERSION = 1

/**
 * A page this many characters long takes no more records. A save rewrites one page, so this bounds
 * its cost, and it is far below the 2 MB past which Android cannot read a value back.
 */
export const PAGE_LENGTH = 60_000

const pageSchema = v.object({ version: v.literal(FORMAT_VERSION), records: v.array(v.unknown()) })

/** Stands in a first page's place while its shelf is being erased. */
export const ERASE_MARK = JSON.stringify({ version: FORMAT_VERSION, erasing: true })

export function encodePage(records: unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records })
}

/** Throws unless the text is a page in this release's format. */
export function decodePage(text: string): unknown[] {
  return v.parse(pageSchema, JSON.parse(text)).records
}

export function pageKey(list: string, page: number): string {
  return page === 0 ? `numhop.${list}` : `numhop.${list}.${page}`
}

/** The pages of a list that are among the keys, oldest first. */
export function pageNumbers(list: string, keys: readonly string[]): number[] {
  return keys
    .flatMap((key) => {
      const page = Number(/\d*$/.exec(key)?.[0])
      return key === pageKey(list, page) ? [page] : []
    })
    .sort((a, b) => a - b)
}
