import { Fraction } from 'fraction.js'

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻'
const TOKEN = new RegExp(`\\d+(?:\\.\\d+)?|[${SUPERSCRIPTS}]+|\\S`, 'g')

const BINARY_OPERATORS = {
  '|': { precedence: 1, apply: (a, b) => new Fraction(`${a}${b}`) },
  '+': { precedence: 2, apply: (a, b) => a.add(b) },
  '−': { precedence: 2, apply: (a, b) => a.sub(b) },
  '×': { precedence: 3, apply: (a, b) => a.mul(b) },
  '÷': { precedence: 3, apply: (a, b) => a.div(b) },
  '/': { precedence: 3, apply: (a, b) => a.div(b) },
}

const getFactorial = (n) => (n.lte(1) ? new Fraction(1) : n.mul(getFactorial(n.sub(1))))

const parseExponent = (token) =>
  Number([...token].map((character) => '0123456789-'[SUPERSCRIPTS.indexOf(character)]).join(''))

/** Evaluates printed arithmetic exactly, by school precedence and with none of the solver's code. */
export function evaluateExpression(text) {
  const tokens = text.match(TOKEN)

  function parseOperand() {
    const token = tokens.shift()
    if (token === '−') return parseOperand().neg()
    const value = token === '(' ? parseBinary(1) : new Fraction(token)
    if (token === '(') tokens.shift()
    if (tokens[0] === '!') {
      tokens.shift()
      return getFactorial(value)
    }
    const hasExponent = tokens.length > 0 && SUPERSCRIPTS.includes(tokens[0][0])
    return hasExponent ? value.pow(parseExponent(tokens.shift())) : value
  }

  function parseBinary(minPrecedence) {
    let value = parseOperand()
    while (BINARY_OPERATORS[tokens[0]]?.precedence >= minPrecedence) {
      const { precedence, apply } = BINARY_OPERATORS[tokens.shift()]
      value = apply(value, parseBinary(precedence + 1))
    }
    return value
  }

  const value = parseBinary(1)
  if (tokens.length > 0) throw new Error(`Unexpected token "${tokens[0]}" in "${text}"`)
  return value
}
