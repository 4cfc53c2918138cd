/** Joins the parts of a mixed number, so that 1½ can never become 11/2. */
export const MIXED = '\u2064'
/** Stands for every narrow or no-break space, which may group digits where a space separates. */
export const THIN = '\u2009'

// The zeros of Arabic, Persian, the scripts of India, Thai, Lao, Tibetan, Burmese and Khmer.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
]

function plainDigit(character: string): string {
  const code = character.charCodeAt(0)
  const zero = ZEROS.find((start) => code >= start && code < start + 10)
  return zero ? String(code - zero) : character
}

const normal = (text: string): string => text.normalize('NFKC')

/**
 * Rewrites other keyboards' digits and marks in ASCII. Only chosen ranges are normalised, because
 * normalising everything would turn 2² into 22.
 */
export function plainCharacters(text: string): string {
  if (!/[^ -~]/.test(text)) return text
  return text
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufe0f\ufeff]/g, '')
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[/⁄][₀-₉]+/g, (fraction) => MIXED + normal(fraction) + MIXED)
    .replace(/(^|\D)\u2064+|\u2064(?![\d\u2064])/g, '$1')
    .replace(/⁻?[⁰¹²³⁴-⁹]+/g, (power) => `^${normal(power)}`)
    .replace(/[，、､﹐،]/g, ', ')
    .replace(/[！-～…‥]|\ud835[\udc00-\udfff]/g, normal)
    .replace(/[\u0660-\u17e9]/g, plainDigit)
    .replace(/[\u00ad\u2010-\u2015−﹣➖]/g, '-')
    .replace(/[⁄∕÷]/g, '/')
    .replace(/(\d)[·٫](?=\d)/g, '$1.')
    .replace(/⋯|·{2,}/g, '...')
    .replace(/[。।]/g, '. ')
    .replace(/[؟□▢◻☐⬜❓]/g, '?')
    .replace(/[‘’٬]/g, "'")
    .replace(/[“”„«»「」]/g, '"')
    .replace(/[【⟨〈]/g, '(')
    .replace(/[】⟩〉]/g, ')')
    .replace(/[؛•·→⇒⟶➔➜➡]/g, ';')
    .replace(/[\u00a0\u2006-\u200a\u202f]/g, THIN)
    .replace(/[\t-\r\u0085\u2028\u2029]/g, '\n')
    .replace(/[\u2000-\u2005\u205f\u3000]/g, ' ')
}

/** A piece of the input, short enough for an inline message. */
export function quote(piece: string): string {
  const characters = [...piece.replaceAll(MIXED, ' ').replace(/\s+/g, ' ')]
  return `“${characters.slice(0, 24).join('')}${characters.length > 24 ? '…' : ''}”`
}
