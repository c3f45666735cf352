import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import {
  createSampleDeparture,
  SAMPLE_DEPARTURES,
} from '../../../../../../dev/fakes/app/samples/sampleDepartures';
import { SAMPLE_LINES } from '../../../../../../dev/fakes/app/samples/sampleLines';
import { SAMPLE_STOPS } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import {
  advanceTimers,
  renderOnPhone,
} from '../../../../__tests__/renderOnPhone';
import { App } from '../../../../App';

async function openDepartures() {
  const responses = {
    '/stops': { stops: [] },
    '/stops/mill-bridge': { stop: SAMPLE_STOPS.millBridge },
    '/departures': SAMPLE_DEPARTURES,
  };
  const { services, requests } = createFakeApp({
    responses,
    initialUrl: 'taktline://stop/mill-bridge',
  });
  await renderOnPhone(<App services={services} />);
  await screen.findByText('Airport');
  return {
    responses,
    countRequests: () =>
      requests.filter(({ url }) => url === '/departures').length,
  };
}

test('a refresh renders only the changed rows, even when the others move up', async () => {
  const { responses } = await openDepartures();
  const destinations = [
    'Airport',
    'Harbor',
    'Lakeside',
    'West Cemetery',
    'Eastfield',
  ];
  // `Text` builds a new style array on each render.
  const getRenderToken = text => screen.getByText(text).props.style;
  const tokensBefore = destinations.map(getRenderToken);

  const departures = SAMPLE_DEPARTURES.departures
    .with(3, createSampleDeparture(SAMPLE_LINES.suburban1, 'Lakeside', 7, 2))
    .slice(1);
  responses['/departures'] = { ...SAMPLE_DEPARTURES, departures };
  await advanceTimers(31_000);

  expect(screen.queryByText('North Park')).toBeNull();
  expect(
    destinations.filter(
      (text, index) => getRenderToken(text) !== tokensBefore[index],
    ),
  ).toEqual(['Lakeside']);
});

test('departures refresh every 30 s, and only while they are visible', async () => {
  const { countRequests } = await openDepartures();
  await advanceTimers(28_000);
  expect(countRequests()).toBe(1);
  await advanceTimers(3000);
  expect(countRequests()).toBe(2);

  fireEvent.press(screen.getByRole('tab', { name: 'Plan' }));
  await advanceTimers();
  await advanceTimers(65_000);
  expect(countRequests()).toBe(2);

  fireEvent.press(screen.getByRole('tab', { name: 'Departures' }));
  await advanceTimers();
  expect(countRequests()).toBe(3);
});
