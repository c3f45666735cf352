import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import { createTransferJourney } from '../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_POI } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { pressElement } from '../../../../__tests__/pressElement';
import {
  advanceTimers,
  renderOnPhone,
} from '../../../../__tests__/renderOnPhone';
import { App } from '../../../../App';

const SEARCH_LINK = 'taktline://search?to=Hospital';
const JOURNEYS = ['first', 'second'].map(id => ({
  ...createTransferJourney(),
  id,
}));

async function launchApp(initialUrl?, phoneState?) {
  const responses = {
    '/places': { places: [SAMPLE_POI] },
    '/journeys': {
      journeys: JOURNEYS,
      previousCursor: null,
      nextCursor: 'next',
    },
  };
  const app = createFakeApp({ responses, initialUrl, phoneState });
  await renderOnPhone(<App services={app.services} />);
  await advanceTimers(1000);
  return app;
}

async function openJourney(index) {
  fireEvent.press(
    (await screen.findAllByRole('button', { name: /^Departs / }))[index],
  );
  await advanceTimers();
}

async function submitPlaceText() {
  await launchApp();
  await pressElement('button', /^To: /);
  const field = screen.getByLabelText('Stop, address or place');
  fireEvent.changeText(field, 'Hospital');
  fireEvent(field, 'submitEditing');
  return field;
}

test('Enter before the places have arrived selects the first one', async () => {
  await submitPlaceText();
  expect(
    await screen.findByRole('button', { name: 'To: University Hospital' }),
  ).toBeTruthy();
});

test('typing after Enter cancels the selection', async () => {
  fireEvent.changeText(await submitPlaceText(), 'Hospital G');
  await screen.findByText('University Hospital');
  await advanceTimers(1000);
  expect(screen.getByRole('heading', { name: 'Destination' })).toBeTruthy();
});

test('loading the next page offline shows a toast in addition to the banner', async () => {
  const { phone } = await launchApp(SEARCH_LINK);
  await screen.findByText('Later');
  await act(async () => phone.setState({ isAirplaneMode: true }));
  expect(screen.getAllByText(/No connection/)).toHaveLength(1);
  await pressElement('button', 'Later');
  expect(screen.getAllByText(/No connection/)).toHaveLength(2);
  await act(async () => phone.setState({ isAirplaneMode: false }));
});

test('a double tap on Back closes one screen', async () => {
  await launchApp(SEARCH_LINK);
  await openJourney(0);
  const backButton = screen.getByRole('button', { name: 'Back' });
  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });
  expect(screen.getByRole('heading', { name: 'Connections' })).toBeTruthy();
});

test('tracking that begins under 5 minutes before the access leg reminds 1 minute before', async () => {
  const { phone, services } = await launchApp(SEARCH_LINK, {
    clockOffsetMinutes: 4.5,
  });
  await openJourney(0);
  await pressElement('button', 'Follow');
  const { triggerTimeMs } = phone
    .getState()
    .notifications.find(({ title }) => title.startsWith('Leave at 08:06'));
  expect(services.getFormatter().formatTime(triggerTimeMs)).toBe('08:05');
});

test('a second journey replaces the tracked one only after a confirmation', async () => {
  const { services } = await launchApp(SEARCH_LINK);
  const getTrackedId = () =>
    services.stores.trackedJourney.getState().tracked.journey.id;
  await openJourney(0);
  await pressElement('button', 'Follow');
  await pressElement('button', 'Back');
  await openJourney(1);
  await pressElement('button', 'Follow');
  expect(getTrackedId()).toBe('first');
  await pressElement('button', 'Follow this one');
  expect(getTrackedId()).toBe('second');
});

test('a place search sends the position rounded to 2 fraction digits', async () => {
  const { requests } = await launchApp(undefined, {
    position: { lat: 50.12345, lon: 10.06789 },
  });
  await pressElement('button', /^To: /);
  fireEvent.changeText(
    screen.getByLabelText('Stop, address or place'),
    'Hospital',
  );
  await screen.findByText('University Hospital');
  expect(requests.find(({ url }) => url === '/places').params).toEqual({
    q: 'Hospital',
    lat: 50.12,
    lon: 10.07,
  });
});
