import '../../../../tests/support/native-remote';

import { screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';

import {
  advanceTime,
  createDisplayServices,
  renderDisplay,
  saveCallEvent,
  saveWaitingTickets,
} from '../../../../tests/support/render-display';

const WIDEST_CODE = 'WWWWWWWW';

beforeAll(() => Dimensions.set({ window: { width: 1920, height: 1080, scale: 1, fontScale: 1 } }));

test('keeps the widest code at 115 px or more in a waiting card, the latest call and an earlier call', async () => {
  const services = createDisplayServices({ deviceConfig: { large_text: true } });
  saveWaitingTickets(services, 1, { code: WIDEST_CODE });
  await renderDisplay(services);
  await saveCallEvent(services, 1, { ticket_code: WIDEST_CODE });
  await saveCallEvent(services, 2, { ticket_code: WIDEST_CODE });
  await advanceTime(25_000);

  const fontSizes = screen.getAllByText(WIDEST_CODE).map((text) => StyleSheet.flatten(text.props.style).fontSize);

  expect(fontSizes).toHaveLength(3);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(115);
});
