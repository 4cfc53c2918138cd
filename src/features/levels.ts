import type { Difficulty } from '../questions/question'
import type { ColorName } from '../theme/colors'

type Level = { name: string; stars: number; fill: ColorName; taster: string }

export const levels: Record<Difficulty, Level> = {
  easy: { name: 'Easy', stars: 1, fill: 'mint', taster: '4, 8, 12, 16, ?' },
  medium: { name: 'Medium', stars: 2, fill: 'gold', taster: '2, 6, 12, 20, ?' },
  hard: { name: 'Hard', stars: 3, fill: 'peach', taster: '8, 6, 9, 23, ?' },
}
