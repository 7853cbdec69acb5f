import { formatNotifeeText } from './notifeeContent';

const LINES = ['Transplant: Tomato (<b>Bed</b> & border)', 'Sow outside: Pea (&amp;)'];

it('escapes markup and keeps line breaks on Android', () => {
  expect(formatNotifeeText(LINES, 'android')).toBe(
    'Transplant: Tomato (&lt;b&gt;Bed&lt;/b&gt; &amp; border)<br>Sow outside: Pea (&amp;amp;)',
  );
});

it('leaves the text unchanged on iOS', () => {
  expect(formatNotifeeText(LINES, 'ios').split('\n')).toEqual(LINES);
});
