import { isPrefixWithOneTypo } from './typoMatch';

describe('isPrefixWithOneTypo', () => {
  it.each(['edinburgh', 'edinb', 'edinbrugh', 'edinburh', 'edinnburgh', 'edimburgh'])(
    'accepts %j',
    (typed) => {
      expect(isPrefixWithOneTypo(typed, 'edinburgh')).toBe(true);
    },
  );

  it.each(['edimbrugh', 'ednburh', 'edinburghxx'])('rejects %j', (typed) => {
    expect(isPrefixWithOneTypo(typed, 'edinburgh')).toBe(false);
  });
});
