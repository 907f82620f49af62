import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dialString} from '../../contract/phone.ts';

test('an extension is dialled after a pause, and a second number not at all', () => {
  for (const [written, dialled] of [
    ['0555 000 00 12', '05550000012'],
    ['+90 (0) 262 000 00 00', '+902620000000'],
    ['(0262) 000-00-00 / 214', '02620000000,214'],
    ['0262 000 00 00 dahili 214', '02620000000,214'],
    ['0262 000 00 00 (Dahili: 214)', '02620000000,214'],
    ['+44 20 0000 0000 ext. 12', '+442000000000,12'],
    ['0262 000 00 00 DAHİLİ 214', '02620000000,214'],
    ['0262 000 00 00 D:214', '02620000000,214'],
    ['0262 000 00 00 iç hat 214', '02620000000,214'],
    ['030/000000', '030000000'],
    ['0262/000 00 00', '02620000000'],
    ['214', '214'],
    ['0262 000 00 00 x12', '02620000000,12'],
    ['0262 000 00 00 / 0555 000 00 12', '02620000000'],
  ]) {
    assert.equal(dialString(written), dialled, written);
  }
});
