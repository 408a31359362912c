import assert from 'node:assert/strict';
import {test} from 'node:test';
import {judgeDestination, ownNumberField} from '#contract';

const inArea = areaCode => `+1${areaCode}5550123`;

test('the contiguous US, Hawaii, Canada and toll-free numbers are allowed', () => {
  for (const e164 of [202, 212, 415, 808, 416, 604, 867, 800, 833, 888].map(
    inArea,
  )) {
    assert.equal(judgeDestination(e164).verdict, 'allowed', e164);
  }
});

test('Alaska, the territories, the Caribbean and special area codes are refused', () => {
  const refused = [
    907, 787, 939, 340, 671, 670, 684, 242, 246, 264, 268, 284, 345, 441, 473,
    649, 658, 664, 721, 758, 767, 784, 809, 829, 849, 868, 869, 876, 900, 500,
    521, 533, 544, 566, 577, 588, 600, 622, 633, 700, 710, 456,
  ];
  for (const areaCode of refused) {
    for (let exchange = 200; exchange < 1000; exchange += 7) {
      const e164 = `+1${areaCode}${exchange}0123`;
      assert.equal(judgeDestination(e164).verdict, 'refused', e164);
    }
  }
});

test('a refusal says why', () => {
  const own = {ownE164: inArea(415), lineE164: inArea(628)};
  for (const [e164, reason] of [
    [inArea(907), /Alaska/],
    [inArea(900), /premium/],
    [inArea(415), /your own number/],
    [inArea(628), /recorder line/],
    ['+442079460123', /contiguous US/],
    [inArea(111), /not a valid/],
  ]) {
    assert.match(judgeDestination(e164, own).reason, reason);
  }
});

test('the digits of a Mexican number decide nothing', () =>
  assert.equal(judgeDestination('+525555550100').verdict, 'needs_lookup'));

test('only a person’s number in the US or Canada can sign in', () => {
  const signsIn = text => ownNumberField.safeParse(text).success;
  assert.ok([415, 416, 808, 907].map(inArea).every(signsIn));
  assert.ok(
    ![...[800, 900, 876].map(inArea), '+525555550100', ''].some(signsIn),
  );
});
