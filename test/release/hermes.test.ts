import { hermesRunsHere, runOn } from '../../scripts/lib/engines'
import { bundledSeries, variedSeries } from '../../scripts/lib/sampleSeries'

const SCRIPT = `
  import { solve } from './src/solver'
  print(JSON.stringify(input.map((text) => ({ text, result: solve(text) }))))`

const pastedSeries = () => [
  '３，７，１１，１５，（ ）。',
  '٣، ٧، ١١، ١٥، ؟',
  '𝟑 → 𝟕 → 𝟏𝟏 …',
  'What comes next? 4, – 8, 16, – 32',
  '½, 1½, 2 1/2',
  '1², 2², 3², 1.6 × 10¹',
  '1e-7, 2e-7, 0.00000030',
  '125, 625, 3,125, 15,625',
  '1,5; 2,5; 3,5',
  '1, 2, 🙂',
]

const onHermes = hermesRunsHere ? test : test.skip

onHermes.each([
  ['bundled questions', bundledSeries],
  ['varied series', () => variedSeries(500)],
  ['pasted text', pastedSeries],
])('Hermes and Node agree on %s', (_name, series) => {
  const texts = series()
  const [node, hermes] = ['Node', 'Hermes'].map((engine) => runOn(engine, SCRIPT, texts))

  expect(node.filter(({ result }) => result.pattern).length).toBeGreaterThan(texts.length / 5)
  node.forEach((answer, index) => expect(hermes[index]).toEqual(answer))
})
