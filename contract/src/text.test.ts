import fc from 'fast-check';
import { expect, test } from 'vitest';

import { profileInput } from './accounts';
import { cleanText, compareText, firstName } from './text';

const EMOJI = ['👩🏽‍⚖️', '👨‍👩‍👧', '🏳️‍🌈', '🇧🇷', '1️⃣', '❤️', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'];
const UNSEEN = [
  ...'\u3164\u115f\uffa0\u034f\u180e\u200b\u200c\u202e\ufeff\xad\0\uffff\u{e0001}',
];

test('what draws as nothing goes, wherever it is, and emoji stay whole', () => {
  const piece = fc.constantFrom(...EMOJI, 'ação', 'D’Ávila', '3');
  const unseen = fc.array(fc.constantFrom(...UNSEEN), { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(fc.tuple(piece, unseen)), (parts) => {
      expect(cleanText(parts.flat(2).join(''))).toBe(
        parts.map(([text]) => text).join('')
      );
    }),
    { seed: 2027 }
  );
});

test('cleaning twice changes nothing more', () => {
  const awkward = fc.constantFrom(
    ...EMOJI,
    ...UNSEEN,
    ...'\u200d\ufe0f\uf0b7\v\r\n\t e\u0301'
  );
  const unit = fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
    }),
    { seed: 2027, numRuns: 1000 }
  );
});

test('text pasted from Word keeps its lines and bullets', () => {
  expect(cleanText('Pauta:\v\uf0b7\tAbertura\r\n\uf0a7 Votação\ufffc')).toBe(
    'Pauta:\n•\tAbertura\n• Votação'
  );
});

test.each(['\u3164', '\u200d', '\u2800', '\u0301'])(
  'a name of only %j is refused',
  (name) => {
    expect(profileInput.shape.name.safeParse(name).success).toBe(false);
  }
);

test('text sorts as Brazilians expect', () => {
  expect(['Suíte 10', 'duplo', 'Suíte 2', 'Ático'].sort(compareText)).toEqual([
    'Ático',
    'duplo',
    'Suíte 2',
    'Suíte 10',
  ]);
});

test.each([
  ['Dep. Bruno Lima', 'Bruno'],
  ['Dep.Bruno Lima', 'Bruno'],
  ['DEPUTADA Dra Ana Lima', 'Ana'],
  ['Profª Érica', 'Érica'],
  ['Maria da Conceição', 'Maria'],
  ['Dep.', 'Dep.'],
])('%s is greeted as %s', (name, greeted) => {
  expect(firstName(name)).toBe(greeted);
});
