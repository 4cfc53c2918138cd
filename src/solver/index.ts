export { lessonOn } from './lesson'
export { solve } from './solve'
export type * from './types'
