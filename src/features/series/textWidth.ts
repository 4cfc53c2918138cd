// Upper bounds for Inter Bold, in ems. Working widths out saves a frame spent measuring them.
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/ /, 0.28],
  [/[.,!()/]/, 0.39],
  [/[1⁰¹²³⁴-⁹ⁿ⁺⁻]/, 0.49],
]
const WIDEST_GLYPH = 0.69

export function textWidth(text: string, fontSize: number): number {
  let ems = 0
  for (const glyph of text)
    ems += GLYPH_WIDTHS.find(([kind]) => kind.test(glyph))?.[1] ?? WIDEST_GLYPH
  return Math.ceil(ems * fontSize)
}
