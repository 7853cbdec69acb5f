import fc from 'fast-check';
import { foldText } from './foldText';

describe('foldText', () => {
  it.each([
    [' LEEDS ', 'leeds'],
    ['München', 'munchen'],
    ['Mu\u0308nchen', 'munchen'],
    ['Cœur-de-Bœuf', 'coeur de boeuf'],
    ['Gießen', 'giessen'],
    ['Tromsø', 'tromso'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['King’s  Lynn', 'kings lynn'],
    ["lamb's\u00a0lettuce", 'lambs lettuce'],
    ['St. Albans, (UK)', 'st albans uk'],
    ['Ｔｏｋｙｏ', 'tokyo'],
    ['ΑΘΉΝΑ', 'αθηνα'],
    ['東京', '東京'],
    ['?!', ''],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('returns single-spaced lower-case words for ASCII text', () => {
    fc.assert(fc.property(fc.string(), (text) => /^([a-z0-9]+( [a-z0-9]+)*)?$/.test(foldText(text))));
  });
});
