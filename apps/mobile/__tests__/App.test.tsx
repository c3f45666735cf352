import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeApp } from '../../../dev/fakes/app/createFakeApp';
import { App } from '../App';
import { advanceTimers, renderOnPhone } from './renderOnPhone';

test('every tab renders without a server', async () => {
  await renderOnPhone(<App services={createFakeApp().services} />);
  expect(screen.getByRole('heading', { name: 'Taktline' })).toBeVisible();

  for (const tabIndex of screen.getAllByRole('tab').keys()) {
    fireEvent.press(screen.getAllByRole('tab')[tabIndex]);
    await advanceTimers();
    expect(screen.getAllByRole('tab')[tabIndex]).toBeSelected();
  }
});

test('the app starts when every storage read and write fails', async () => {
  const rejectCall = () => Promise.reject(new Error('Storage is unavailable'));
  const storage = {
    getItem: rejectCall,
    setItem: rejectCall,
    removeItem: rejectCall,
  };
  const { services } = createFakeApp({ storage, secureStorage: storage });
  await renderOnPhone(<App services={services} />);
  expect(screen.getByRole('heading', { name: 'Taktline' })).toBeVisible();
});

test('a link that arrives at launch and again as an event opens one screen', async () => {
  const initialUrl = 'taktline://ticket/1';
  const { services, openLink } = createFakeApp({ initialUrl });
  await renderOnPhone(<App services={services} />);
  act(() => openLink(initialUrl));
  await advanceTimers();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTimers();
  expect(screen.getByRole('heading', { name: 'Taktline' })).toBeVisible();
});
