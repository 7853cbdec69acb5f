// A test file that uses this module starts with the docblock pragma
// `@jest-environment ./test/timeZones/timeZoneEnvironment.js`.

/** Without an argument, restores the time zone that the process started with. */
declare function setProcessTimeZone(timeZone?: string): void;

/** From UTC-11 to UTC+14. Santiago changes its clocks at midnight and Lord Howe by 30 minutes. */
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Chicago',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

export function describeInTimeZone(timeZone: string, defineTests: () => void): void {
  describe(`in ${timeZone}`, () => {
    beforeAll(() => setProcessTimeZone(timeZone));
    afterAll(() => setProcessTimeZone());
    defineTests();
  });
}

export function describeInTimeZones(defineTests: () => void): void {
  TIME_ZONES.forEach((timeZone) => describeInTimeZone(timeZone, defineTests));
}
