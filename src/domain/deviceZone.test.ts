import { travelTo } from '../../test/fakes/timeZone';
import { fc } from '../../test/properties';
import { namedZone } from '../../test/zones';
import { deviceZone } from './moments';

const CLOCK_CHANGE = Date.parse('2026-03-29T01:00:00Z');

it.each([
  'Europe/Berlin',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/London',
])('follows a running app to %s', (name) => {
  const zone = namedZone(name);
  deviceZone(CLOCK_CHANGE);
  travelTo(name);
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2040, 0) }), (at) => {
      expect(deviceZone(at)).toBe(zone(at));
    }),
    { examples: [[CLOCK_CHANGE - 1], [CLOCK_CHANGE]] },
  );
});

it.each(['Tue 7:30 PM', 'Tue 7:30\u202fPM', 'Tue, 19:30'])('reads a clock worded "%s"', (text) => {
  travelTo('Europe/Berlin');
  jest.mocked(Intl.DateTimeFormat).mockReturnValue({ format: () => text } as never);
  expect(deviceZone(Date.parse('2026-03-10T18:30:59Z'))).toBe(60);
});
