import {
  createDirectJourney,
  createTransferJourney,
  SAMPLE_JOURNEYS,
} from '../../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_LINES } from '../../../../../../../dev/fakes/app/samples/sampleLines';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../../../dev/fakes/app/samples/sampleTime';
import { getBadgeTime } from '../../../../utils/journeyTimes';
import { findLastJourney } from '../findLastJourney';
import { getJourneyNotes } from '../journeyNotes';

const getNotes = (journey, isStepFree = false) =>
  getJourneyNotes(journey, { isLastJourney: false, isStepFree });
const createJourneyWithBus = changes =>
  createTransferJourney({ changeBus: leg => ({ ...leg, ...changes }) });

test.each([
  [{ slackSeconds: 180 }, []],
  [{ slackSeconds: 179 }, ['tightTransfer']],
  [{ slackSeconds: -1 }, ['missedTransfer']],
  [{ slackSeconds: -1, inSeatTransfer: true }, []],
  [{ cancelled: true, alertIds: ['alert-1'] }, ['cancelled', 'disruption']],
])('a second leg with %j yields the notes %j', (changes, expected) => {
  expect(getNotes(createJourneyWithBus(changes))).toEqual(expected);
});

test.each([
  [true, 'stepFree'],
  [null, 'stepFreeUnknown'],
  [false, 'notStepFree'],
])(
  'a journey is step-free only if every leg is known to be (stepFree %s)',
  (stepFree, expected) => {
    expect(getNotes(createJourneyWithBus({ stepFree }), true)).toEqual([
      expected,
    ]);
  },
);

test('a transfer onto a late vehicle stays feasible after the feed drops the boarding stop', () => {
  const changes = { slackSeconds: -120, realtimeStart: null };
  expect(
    getNotes(
      createJourneyWithBus({ ...changes, realtimeEnd: getSampleInstant(35) }),
    ),
  ).toEqual(['tightTransfer']);
  expect(getNotes(createJourneyWithBus(changes))).toEqual(['missedTransfer']);
});

test('a journey without a prediction is scheduled, and a walk has no status', () => {
  expect(getBadgeTime(SAMPLE_JOURNEYS.scheduled).time.status).toBe('scheduled');
  expect(getBadgeTime(SAMPLE_JOURNEYS.walk)).toBeNull();
});

test('a delay after a departure on time is attributed to the arrival', () => {
  expect(
    getBadgeTime(createJourneyWithBus({ realtimeEnd: getSampleInstant(35) })),
  ).toMatchObject({ time: { delayMinutes: 4 }, isArrival: true });
});

test('the last journey is neither cancelled, a walk, nor in the next service day', () => {
  const { scheduled, cancelled, walk, nextDay } = SAMPLE_JOURNEYS;
  const afterMidnight = createDirectJourney(SAMPLE_LINES.bus12, 18 * 60);
  const findLastOfServiceDay = journeys =>
    findLastJourney(journeys, SAMPLE_TIME_MS, 'Europe/Berlin');
  expect(findLastOfServiceDay([scheduled, cancelled, walk, nextDay])).toBe(
    scheduled,
  );
  expect(findLastOfServiceDay([scheduled, afterMidnight, nextDay])).toBe(
    afterMidnight,
  );
});
