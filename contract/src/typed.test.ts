import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatDay } from './dates';
import { email, formatCount, line } from './fields';
import {
  formatCoordinates,
  formatPhone,
  formatPrice,
  typedCoordinates,
  typedCount,
  typedDay,
  typedPhone,
  typedPrice,
  typedTime,
} from './typed';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

const MOBILE = '+5568999123456';
const RIO_BRANCO = { latitude: -9.97499, longitude: -67.8243 };

describe.each([
  {
    field: 'phone',
    schema: typedPhone,
    accepts: [
      ['(68) 99912-3456', MOBILE],
      ['68999123456', MOBILE],
      ['+55 68 9 9912-3456', MOBILE],
      ['068 99912-3456', MOBILE],
      ['5568999123456', MOBILE],
      ['\u202a+55\u00a068\u00a099912\u20113456\u202c', MOBILE],
      ['(68) 3213-4000', '+556832134000'],
      ['55999123456', '+5555999123456'],
    ],
    refuses: [
      ['99912-3456', 'DDD'],
      ['3213-4000', 'DDD'],
      ['(68) 9912-3456', 'nono dígito'],
      ['+351 912 345 678', 'do Brasil'],
      ['', 'Preencha'],
    ],
  },
  {
    field: 'price',
    schema: typedPrice,
    accepts: [
      ['R$ 1.250,50', '1250.50'],
      ['1250,5', '1250.50'],
      ['1250.50', '1250.50'],
      ['1.250', '1250.00'],
      ['0', '0.00'],
    ],
    refuses: [
      ['1,250', 'centavos'],
      ['-10', 'negativo'],
      ['R$ −10,00', 'negativo'],
      ['caro', 'preço'],
      ['1.000.000', 'máximo'],
    ],
  },
  {
    field: 'count',
    schema: typedCount,
    accepts: [
      ['2.000', 2000],
      [' 2000 ', 2000],
    ],
    refuses: [
      ['2,5', 'inteiro'],
      ['2.5', 'inteiro'],
    ],
  },
  {
    field: 'date',
    schema: typedDay,
    accepts: ['05/12/2027', '5/12/27', '05.12.2027', '05122027'].map((text) => [
      text,
      '2027-12-05',
    ]),
    refuses: [
      ['31/02/2027', 'não existe'],
      ['2027-12-05', 'DD/MM/AAAA'],
      ['05/12/1027', 'ano'],
    ],
  },
  {
    field: 'time',
    schema: typedTime,
    accepts: [
      ['9h', '09:00'],
      ...['9h30', '09:30', '0930', '930'].map((text) => [text, '09:30']),
    ],
    refuses: [
      ['25h', '23:59'],
      ['9:3', '09:30'],
    ],
  },
  {
    field: 'coordinates',
    schema: typedCoordinates,
    accepts: [
      ['-9.97499, -67.8243', RIO_BRANCO],
      ['(-9,97499, -67,8243)', RIO_BRANCO],
      ['−9.97499,−67.8243', RIO_BRANCO],
      ['-9,97499;-67,8243', RIO_BRANCO],
      ['', { latitude: null, longitude: null }],
    ],
    refuses: [
      ['https://mapa.example/@-9.9,-67.8', 'Links'],
      ['-99.9, -67.8', 'latitude vai'],
      ['-9,97499', 'latitude e longitude'],
    ],
  },
  {
    field: 'name',
    schema: line(120),
    accepts: [
      ["  D'A\u0301vila ", "D'Ávila"],
      ['da\nConceição\u0000', 'da Conceição'],
    ],
    refuses: [[' \u200b ', 'Preencha']],
  },
  {
    field: 'e-mail',
    schema: email,
    accepts: [[' Dep.Ana+app@AL.AC.leg.br ', 'dep.ana+app@al.ac.leg.br']],
    refuses: [
      ['ana@gmail,com', 'vírgula'],
      ['ana@x.br\r\nBcc: b@x.br', 'Informe um e-mail'],
    ],
  },
])('$field', ({ schema, accepts, refuses }) => {
  test.each(accepts)('accepts %j', (text, value) => {
    expect(schema.parse(text)).toEqual(value);
  });

  test.each(refuses)('refuses %j, naming the cause', (text, cause) => {
    expect(schema.safeParse(text).error.issues[0].message).toContain(cause);
  });

  test('answers any text without throwing', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0123456789.,-/:h R$()+') })
    );
    fc.assert(
      fc.property(
        text,
        (typed) => typeof schema.safeParse(typed).success === 'boolean'
      )
    );
  });
});

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);

test.each([
  ['count', typedCount, formatCount, fc.nat(9_999_999)],
  [
    'price',
    typedPrice,
    formatPrice,
    fc.nat(99_999_999).map((cents) => (cents / 100).toFixed(2)),
  ],
  [
    'phone',
    typedPhone,
    formatPhone,
    fc
      .integer({ min: 80_000_000, max: 99_999_999 })
      .map((digits) => `+55119${digits}`),
  ],
  [
    'date',
    typedDay,
    formatDay,
    fc
      .date({
        min: new Date('2000-01-01'),
        max: new Date('2099-12-31'),
        noInvalidDate: true,
      })
      .map((date) => date.toISOString().slice(0, 10)),
  ],
  [
    'coordinates',
    typedCoordinates,
    formatCoordinates,
    fc.record({ latitude: degrees(90), longitude: degrees(180) }),
  ],
])('a %s reads back as it is shown', (_name, schema, format, values) => {
  fc.assert(
    fc.property(
      values,
      (value) => void expect(schema.parse(format(value))).toEqual(value)
    )
  );
});
