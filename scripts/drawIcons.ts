// Draws the app's icons and splash into assets/. Run it after changing the mark or the colours.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { colors } from '../src/theme/colors'
import { chromiumOptions } from './lib/chromium'

// Every drawing is on a square that runs from −50 to 50.
const OUTLINE = 2.4
const BOTTOM_EDGE = 6

type Inks = { outline: string; given: string; blank: string; hop: string }

const STICKER: Inks = {
  outline: colors.ink,
  given: colors.white,
  blank: colors.gold,
  hop: colors.mint,
}
/** As a mask, where white shows and black is cut away. */
const STENCIL: Inks = { outline: 'black', given: 'white', blank: 'white', hop: 'white' }

function tile(text: string, fill: string, outline: string): string {
  const [width, height, radius] = [36, 42, 10.5]
  return `
    <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"
      rx="${radius}" fill="${outline}"/>
    <rect x="${OUTLINE - width / 2}" y="${OUTLINE - height / 2}" width="${width - 2 * OUTLINE}"
      height="${height - OUTLINE - BOTTOM_EDGE}" rx="${radius - OUTLINE}" fill="${fill}"/>
    <text y="8.5" font-family="Nunito" font-size="29" text-anchor="middle"
      fill="${outline}">${text}</text>`
}

function arrow(color: string, spread: number): string {
  return `
    <g stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-22 -15.5 C-16 -37 8 -39 17 -22" fill="none" stroke-width="${5.6 + 2 * spread}"/>
      <path d="M10.6 -19.6 L21 -13.6 L22.6 -25.5 Z" fill="${color}"
        stroke-width="${2.8 + 2 * spread}"/>
    </g>`
}

const placed = (transform: string, drawing: string): string =>
  `<g transform="${transform}">${drawing}</g>`

/** A term, and the hop that lands on the blank after it. */
function mark({ outline, given, blank, hop }: Inks): string {
  return `
    ${placed('translate(0 1.6)', arrow(outline, OUTLINE))}
    ${arrow(outline, OUTLINE)}
    ${arrow(hop, 0)}
    ${placed('translate(-20.5 17) rotate(-5)', tile('3', given, outline))}
    ${placed('translate(20.5 17) rotate(5)', tile('?', blank, outline))}`
}

const ground = (attributes: string): string =>
  `<rect x="-50" y="-50" width="100" height="100" ${attributes}/>`

// Android may crop an adaptive icon to a circle 61% as wide.
const IN_SAFE_ZONE = 'scale(0.56)'

const IMAGES = [
  {
    name: 'icon',
    pixels: 1024,
    drawing: ground(`fill="${colors.teal}"`) + placed('scale(0.96)', mark(STICKER)),
  },
  { name: 'adaptive-icon', pixels: 1024, drawing: placed(IN_SAFE_ZONE, mark(STICKER)) },
  {
    name: 'monochrome-icon',
    pixels: 1024,
    drawing: `<mask id="mark">${placed(IN_SAFE_ZONE, mark(STENCIL))}</mask>${ground('mask="url(#mark)"')}`,
  },
  {
    name: 'splash',
    pixels: 1024,
    drawing: placed('scale(0.88)', mark(STICKER)),
  },
  {
    name: 'favicon',
    pixels: 96,
    drawing: placed('scale(2.35)', tile('?', colors.gold, colors.ink)),
  },
]

async function drawIcons(): Promise<void> {
  const font = require.resolve('@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf')
  const style = `
    @font-face { font-family: Nunito; src: url(data:font/ttf;base64,${readFileSync(font, 'base64')}) }`
  const browser = await chromium.launch(chromiumOptions())
  const page = await browser.newPage()
  for (const { name, pixels, drawing } of IMAGES) {
    await page.setContent(
      `<style>${style}</style><svg width="${pixels}" viewBox="-50 -50 100 100">${drawing}</svg>`,
    )
    const path = join(__dirname, `../assets/${name}.png`)
    await page.locator('svg').screenshot({ path, omitBackground: true })
  }
  await browser.close()
}

void drawIcons()
