import assert from 'node:assert/strict';
import {test} from 'node:test';
import {linkedParts} from '../../contract/links.ts';

for (const [text, urls] of [
  ['Ali Bey: 0532 123 45 67.', ['tel:05321234567']],
  [
    '(0212) 555 01 23 ya da +44 20 7946 0958',
    ['tel:02125550123', 'tel:+442079460958'],
  ],
  [
    'Bkz. www.example.com/kılavuz, ali@example.com',
    ['https://www.example.com/kılavuz', 'mailto:ali@example.com'],
  ],
  ['(http://example.com/05321234567)', ['http://example.com/05321234567']],
  ['SN-44710-B, 12.03.2027 14:30, 1.250,50 TL, rapor.pdf', []],
  ['file:///etc/notes ftp://example.com intent://scan', []],
] as const) {
  test(`links in "${text}"`, () => {
    const parts = linkedParts(text, 'TR');
    assert.deepEqual(
      parts.flatMap(part => part.url ?? []),
      urls,
    );
    assert.equal(parts.map(part => part.text).join(''), text);
  });
}
