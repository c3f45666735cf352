import { createSampleTicket } from '../../../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../../../dev/fakes/app/samples/sampleTime';
import { getTicketAgeSeconds } from '../getTicketAgeSeconds';

test.each([
  [-500, 0],
  [119_999, 119],
  [120_000, null],
])(
  '%d ms after issue the displayed age is %s',
  (elapsedMs, expectedSeconds) => {
    expect(
      getTicketAgeSeconds(
        createSampleTicket(0, 90),
        SAMPLE_TIME_MS + elapsedMs,
      ),
    ).toBe(expectedSeconds);
  },
);
