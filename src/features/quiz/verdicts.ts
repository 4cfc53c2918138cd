const looks = {
  correct: {
    word: 'correct',
    icon: 'checkmark-circle',
    mark: 'checkmark-sharp',
    color: 'correct',
    wash: 'correctWash',
    tint: 'mint',
    motion: 'pop',
  },
  wrong: {
    word: 'wrong',
    icon: 'close-circle',
    mark: 'close-sharp',
    color: 'wrong',
    wash: 'wrongWash',
    tint: 'peach',
    motion: 'shake',
  },
} as const

export type VerdictLook = (typeof looks)[keyof typeof looks]

/** A verdict is always an icon, a word and a colour together. */
export function lookOf(correct: boolean): VerdictLook {
  return correct ? looks.correct : looks.wrong
}
