export const LONG_NAME =
  'The long raised bed behind the greenhouse, between the water butt and the old espalier pear tree';
export const LONG_NOTE =
  'Netted the brassicas against pigeons, then found that the wind had lifted one corner overnight. '.repeat(
    8,
  );
