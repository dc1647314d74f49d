import { fold } from '@leadcrm/contract/text'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { indexedWords, readQuery, snippetOf } from './words'

test('a long text is cut at words around the match', () => {
  const text = `${'Große Straße '.repeat(20)}the SKYLÏGHT\nleaks ${'and drips '.repeat(30)}`
  const { snippet, matches } = snippetOf(text, readQuery('skylight'))!
  expect(snippet).toMatch(/^…(Große|Straße) .* the SKYLÏGHT leaks and .*(and|drips)…$/)
  expect(snippet.length).toBeLessThanOrEqual(162)
  expect(matches.map(({ start, end }) => snippet.slice(start, end))).toEqual(['SKYLÏGHT'])
})

test('any piece of a text between spaces finds it, through the index and in the snippet', () => {
  const piece = fc.string({
    unit: fc.oneof(fc.constantFrom(...'aÉß_%"\'.1屋😀'), fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })),
    maxLength: 50,
  })
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1 }), fc.nat(), (pieces, pick) => {
      const text = pieces.join(' ')
      const wanted = readQuery(pieces[pick % pieces.length]!)
      expect(indexedWords(text)).toEqual(expect.arrayContaining(wanted.words))
      for (const word of wanted.words) expect(word).toMatch(/^[\p{L}\p{N}\p{M}]+$/u)

      const { snippet, matches } = snippetOf(text, wanted)!
      expect(snippet).not.toMatch(/\p{Surrogate}/u)
      if (wanted.terms.length === 1)
        expect(fold(snippet.slice(matches[0]!.start, matches[0]!.end))).toContain(wanted.terms[0])
    }),
    { seed: 3, numRuns: 300 },
  )
})
