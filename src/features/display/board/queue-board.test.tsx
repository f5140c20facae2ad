import '../../../../tests/support/native-remote';

import { act, screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';

import { UNIT_ID } from '../../../../tests/support/fake-services';
import { renderApp } from '../../../../tests/support/render-app';
import {
  advanceTime,
  buildNewsHandler,
  createDisplayServices,
  renderDisplay,
  saveCallEvent,
  saveWaitingTickets,
} from '../../../../tests/support/render-display';

const OFFLINE_AFTER_MS = 90_000;
const handlers = { newsFeed: buildNewsHandler(['First headline', 'Second headline']) };

beforeAll(() => Dimensions.set({ window: { width: 1920, height: 1080, scale: 1, fontScale: 1 } }));

async function renderQueue(ticketCount, options = {}, ticketFields = {}) {
  const services = createDisplayServices(options);
  saveWaitingTickets(services, ticketCount, ticketFields);
  return renderDisplay(services);
}

/** A host element gets a new props object each time its component renders. */
function listCardProps() {
  return screen.getAllByTestId('waiting-ticket', { includeHiddenElements: true }).map((card) => card.props);
}

function countRenderedCards(previousProps) {
  return listCardProps().filter((props, index) => props !== previousProps[index]).length;
}

test('explains both empty columns', async () => {
  await renderQueue(0);

  expect(screen.getByText('No one is waiting')).toBeOnTheScreen();
  expect(screen.getByText('No calls yet today')).toBeOnTheScreen();
});

test('shows the code, the masked name and the waiting minutes of a ticket', async () => {
  await renderQueue(1, {}, { customer_name: 'Maria da Silva Santos', created_at: Date.now() - 7.5 * 60_000 });

  expect(screen.getByTestId('waiting-ticket')).toHaveTextContent('1A01Maria S.7 min');
});

test('advances the waiting minutes', async () => {
  await renderQueue(1);

  await advanceTime(125_000);

  expect(screen.getByText('2 min')).toBeOnTheScreen();
});

test('shows no summary when every ticket has a card', async () => {
  await renderQueue(12);

  expect(screen.queryByText(/more/)).toBeNull();
});

test('counts the tickets that Large text leaves out', async () => {
  await renderQueue(30, { deviceConfig: { large_text: true } });

  expect(screen.getAllByTestId('waiting-ticket')).toHaveLength(4);
  expect(screen.getByText('+26 more')).toBeOnTheScreen();
});

test('keeps ticket codes at 115 px or more in Large text, beside a notice and the news', async () => {
  const options = { deviceConfig: { large_text: true }, unitSettings: { notice_text: 'Running late' }, handlers };
  const services = await renderQueue(1, options, { code: 'XPTO1234' });
  await saveCallEvent(services, 1);
  await saveCallEvent(services, 2);
  await advanceTime(25_000);

  const fontSizes = ['XPTO1234', 'B1', 'B2'].map(
    (code) => StyleSheet.flatten(screen.getByText(code).props.style).fontSize,
  );

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(115);
});

test('follows a change of the unit language', async () => {
  const services = await renderQueue(0);

  await act(async () => services.database.saveDocument('unitSettings', { id: UNIT_ID, language: 'ar' }));

  expect(screen.getByText(/قائمة الانتظار/)).toHaveStyle({ writingDirection: 'rtl' });
});

test('keeps the queue under a banner while offline', async () => {
  const services = await renderQueue(2);

  services.database.setOnline(false);
  await advanceTime(OFFLINE_AFTER_MS);

  expect(screen.getByText('Offline – showing last data')).toBeOnTheScreen();
  expect(screen.getAllByTestId('waiting-ticket')).toHaveLength(2);
});

test('explains an offline start with no saved data', async () => {
  const services = createDisplayServices();
  services.database.setOnline(false);

  await renderApp(services);
  await advanceTime(OFFLINE_AFTER_MS);

  expect(screen.getByText('Can’t reach the queue')).toBeOnTheScreen();
});

test('rotates the headline every 10 seconds', async () => {
  await renderQueue(0, { handlers });
  expect(await screen.findByTestId('news-band')).toHaveTextContent(/Harbour Wire.*First headline.*5 minutes ago/);

  await advanceTime(10_000);

  expect(screen.getByTestId('news-band')).toHaveTextContent(/Second headline/);
});

test('shows the notice with news off', async () => {
  await renderQueue(0, {
    handlers,
    deviceConfig: { news_enabled: false },
    unitSettings: { notice_text: 'Running late' },
  });

  expect(screen.getByTestId('notice')).toHaveTextContent(/Running late/);
  expect(screen.queryByTestId('news-band')).toBeNull();
});

test('gives the cards the space of a cleared notice', async () => {
  const services = await renderQueue(1, { unitSettings: { notice_text: 'Running late' } });
  const getCardHeight = () => StyleSheet.flatten(screen.getByTestId('waiting-ticket').props.style).height;
  const previousHeight = getCardHeight();

  await act(async () => services.database.saveDocument('unitSettings', { id: UNIT_ID, notice_text: '' }));

  expect(getCardHeight()).toBeGreaterThan(previousHeight);
});

test('renders no queue card on a headline change', async () => {
  await renderQueue(12, { handlers });
  await screen.findByText('First headline');
  const previousProps = listCardProps();

  await advanceTime(10_000);

  expect(screen.getByText('Second headline')).toBeOnTheScreen();
  expect(countRenderedCards(previousProps)).toBe(0);
});

test('renders no queue card when the clock reaches the next minute', async () => {
  await renderQueue(12, { handlers });
  await screen.findByText('First headline');
  const previousProps = listCardProps();

  await advanceTime(60_000);

  expect(countRenderedCards(previousProps)).toBe(0);
});

test('renders no queue card while the overlay flashes', async () => {
  const services = await renderQueue(12);
  await saveCallEvent(services, 1);
  const previousProps = listCardProps();

  await advanceTime(3_000);

  expect(screen.getByTestId('call-overlay')).toBeOnTheScreen();
  expect(countRenderedCards(previousProps)).toBe(0);
});

test('lists a call when its overlay ends, and not under it', async () => {
  const services = await renderQueue(0);
  await saveCallEvent(services, 1);
  expect(screen.queryByTestId('recent-call', { includeHiddenElements: true })).toBeNull();

  await advanceTime(15_000);

  expect(screen.getByTestId('recent-call')).toHaveTextContent(/B1/);
});
