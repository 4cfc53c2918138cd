// No imports here: the app config and the icon script read this file under plain Node.
export const colors = {
  paper: '#FDF7EA',
  white: '#FFFFFF',
  ink: '#1C2B4A',
  slate: '#52607A',
  sand: '#EFE5CC',
  teal: '#0B6E75',
  tealWash: '#D9F0F1',
  gold: '#FFCB3D',
  goldWash: '#FFF1C2',
  mint: '#A8E6C1',
  peach: '#FFB59E',
  lilacWash: '#EBE2FA',
  correct: '#256B1F',
  correctWash: '#E1F5D5',
  wrong: '#B3261E',
  wrongWash: '#FFE3DF',
} as const

export type ColorName = keyof typeof colors
