import { StyleSheet } from 'react-native'
import { colors, type ColorName } from './colors'

type ColorStyles<Property extends string> = Record<ColorName, Record<Property, string>>

function createColorStyles<Property extends string>(property: Property): ColorStyles<Property> {
  const entries = Object.entries(colors).map(([name, color]) => [name, { [property]: color }])
  return StyleSheet.create(Object.fromEntries(entries))
}

// One shared style for each colour, so that a render allocates and diffs no new style objects.
export const textColors = createColorStyles('color')
export const backgroundColors = createColorStyles('backgroundColor')
export const borderColors = createColorStyles('borderColor')
