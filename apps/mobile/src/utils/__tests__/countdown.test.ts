import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../dev/fakes/app/samples/sampleTime';
import { getCountdown } from '../countdown';

test.each([
  ['rounds down', 3.9, 3],
  ['never goes below zero', -0.5, 0],
  ['runs up to 59 minutes', 59.9, 59],
  ['is null from 60 minutes', 60, null],
])(
  'a countdown to the predicted time %s',
  (_rule, realtimeMinutes, expectedMinutes) => {
    expect(
      getCountdown(
        getSampleInstant(-2),
        getSampleInstant(realtimeMinutes),
        SAMPLE_TIME_MS,
      ).minutes,
    ).toBe(expectedMinutes);
  },
);
