import { readFileSync } from 'node:fs'

import * as v from 'valibot'

export const KINDS = ['next', 'missing', 'wrong', 'fraction'] as const

const row = v.object({ kind: v.picklist(KINDS), input: v.string(), answer: v.string() })

export type ExamRow = v.InferOutput<typeof row>

/** A file of one JSON row a line. */
export function readExam(path: string): ExamRow[] {
  const lines = readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*/)
  return lines.map((line) => v.parse(row, JSON.parse(line)))
}
