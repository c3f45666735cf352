import { getArrivalTime, getDepartureTime } from '../eventTime';

const createInstant = time => time && `2027-01-07T${time}Z`;
const formatEventTime = ({ timeMs, status, delayMinutes }) =>
  `${new Date(timeMs).toISOString().slice(11, 19)} ${status} ${delayMinutes}`;

test.each([
  ['08:00:59', null, '08:00:00 scheduled 0'],
  ['08:00:00', '08:00:59', '08:00:00 onTime 0'],
  ['08:00:00', '08:01:00', '08:01:00 late 1'],
  ['08:00:00', '07:58:30', '07:58:00 early -2'],
])(
  'a departure rounds down: planned %s, predicted %s',
  (planned, realtime, expected) => {
    expect(
      formatEventTime(
        getDepartureTime(createInstant(planned), createInstant(realtime)),
      ),
    ).toBe(expected);
  },
);

test.each([
  ['08:00:01', null, '08:01:00 scheduled 0'],
  ['08:00:00', '08:00:20', '08:01:00 onTime 0'],
  ['08:00:00', '08:02:10', '08:03:00 late 3'],
])(
  'an arrival rounds up: planned %s, predicted %s',
  (planned, realtime, expected) => {
    expect(
      formatEventTime(
        getArrivalTime(createInstant(planned), createInstant(realtime)),
      ),
    ).toBe(expected);
  },
);
