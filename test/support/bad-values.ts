import { resolve, sampleOf } from './openapi'

/** `stringifyBody` writes this as a number that no float can hold. */
const OVERFLOWING_NUMBER = '<1e999>'

const WRONG_TYPES = [null, true, 7, 'text', [null], { toString: 1 }]
const BAD_NUMBERS = [0, -1, 1.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, OVERFLOWING_NUMBER]
const BAD_STRINGS = ['', 'a\0b', 'a\ud800b', 'constructor', '9'.repeat(5000)]

const BAD_VALUES_BY_FORMAT: Record<string, string[]> = {
  date: ['2027-02-30', '2027-13-01', '0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-01-04T23:59:60Z',
    '2027-01-04T10:00:00+99:00',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59Z',
  ],
  'HH:mm': ['24:00', '12:60'],
  uuid: ['00000000-0000-0000-0000-000000000000'],
  email: ['a\0b@tidyjar.test', '\ud800@tidyjar.test'],
}

export const BAD_CURSORS = [
  '_',
  '0_0',
  '-1_-1',
  '1e9_1',
  '1_2147483648',
  `${'9'.repeat(14)}_${'9'.repeat(15)}`,
  `${'9'.repeat(20)}_${'9'.repeat(20)}`,
]

export const BAD_PATH_SEGMENTS = ['x', '%00', '%ED%A0%80', '%', '9'.repeat(5000)]

export const MALFORMED_JSON = ['', '{"a":', '\0', '['.repeat(20_000) + ']'.repeat(20_000)]

function mutateByType(schema: any, validValue: any): unknown[] {
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
        generateBadValues(field, validValue[name]).map((value) => ({
          ...validValue,
          [name]: value,
        })),
      )
    case 'array':
      return [
        [],
        Array(2).fill(validValue[0]),
        Array(500).fill(validValue[0]),
        ...generateBadValues(schema.items, validValue[0]).map((item) => [item]),
      ]
    case 'integer':
    case 'number':
      return BAD_NUMBERS
    case 'string':
      return [...BAD_STRINGS, `${validValue}\0`, ...(BAD_VALUES_BY_FORMAT[schema.format] ?? [])]
    default:
      return []
  }
}

/** Variants of `validValue`, each with one invalid or extreme part. */
export function generateBadValues(reference: any, validValue = sampleOf(reference, {})): unknown[] {
  const schema = resolve(reference)
  const [firstAlternative] = schema.anyOf ?? schema.oneOf ?? []
  if (firstAlternative) return generateBadValues(firstAlternative, validValue)
  return [...WRONG_TYPES, ...mutateByType(schema, validValue)]
}

export function stringifyBody(body: unknown) {
  return JSON.stringify(body).replace(`"${OVERFLOWING_NUMBER}"`, '1e999')
}
