// None of these is an address, since one route fetches the one it is given.

export const wrongTypes = [
  undefined,
  null,
  true,
  0,
  '',
  '   ',
  [],
  [null],
  [['a']],
  {},
  {toString: 1, valueOf: 1},
  'x'.repeat(12_000),
  'a\0b',
];

/** A text field may take these, and must then keep and show them. */
export const awkwardTexts = [
  'half an emoji \ud83d',
  `%_!\\'" <b>=1+1\r\n\u202e\u0001 İı😀`,
  '__proto__',
  '\u0301',
];

/** Tried on fields that do not take free text. */
export const awkwardValues = [
  ...[-1, 0.3, 999, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 'NaN', 'Infinity'],
  ...['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31', '2027-00'],
  ...['1900-01-01', '2199-12-31', '1900-01', '2199-12', 1900, 2199],
  ...['2027-02-29T10:00:00Z', '2027-02-01T24:00:00Z', '24:00', '00:00'],
  ...['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999-23:59'],
];

export const forgedCursors = [
  'not a cursor',
  ...[
    '{}',
    '[1,2]',
    '["\\u0000","\\u0000"]',
    '[""]',
    '["\\ud83d","\'"]',
    '["~","~"]',
  ].map(json => Buffer.from(json).toString('base64url')),
];

const json = (body: string | Buffer) => ({type: 'application/json', body});

const multipart = (body: string) => ({
  type: 'multipart/form-data; boundary=B',
  body,
});

const filePart =
  '--B\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

/** Bodies that no route can read. */
export const brokenBodies = [
  json('{"title": "cut sho'),
  json('[]'),
  json('"text"'),
  json(Buffer.from([0x7b, 0xff, 0xfe, 0x7d])),
  json('{"__proto__": {"roles": ["admin"]}}'),
  json('['.repeat(20_000) + ']'.repeat(20_000)),
  {type: 'text/plain', body: 'text'},
  {type: 'application/xml', body: '<a/>'},
];

export const brokenForms = [
  {type: 'multipart/form-data', body: filePart},
  multipart(''),
  multipart('no parts here'),
  multipart('--B--\r\n'),
  multipart(`${filePart}%PDF-1.7 cut sho`),
  multipart('--B\r\nno header\r\n\r\nvalue\r\n--B--\r\n'),
  multipart(
    '--B\r\nContent-Disposition: form-data; name="id"\r\nContent-Type: application/json\r\n\r\n{\r\n--B--\r\n',
  ),
];

export const awkwardFiles = [
  {name: 'empty.pdf', content: ''},
  {name: 'cut.pdf', content: '%PDF-1.7\n1 0 obj\n<<'},
  {name: 'cut.xlsx', content: 'PK\x03\x04\x14\0\0\0'},
  {name: 'cut.jpg', content: Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 9])},
  {name: `../${'😀'.repeat(200)}a.csv`, content: 'Name,E-mail\n"\0\ud83d'},
];
