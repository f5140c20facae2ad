import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/unit-time';

import { createFakeServices } from '../../../tests/support/fake-services';
import { renderApp } from '../../../tests/support/render-app';

const EMPTY_FIGURES = {
  arrival_count: 0,
  served_count: 0,
  no_show_count: 0,
  cancelled_count: 0,
  average_wait_ms: null,
  longest_wait_ms: null,
  average_service_ms: null,
};

const BUSY_FIGURES = {
  ...EMPTY_FIGURES,
  arrival_count: 24,
  served_count: 20,
  average_wait_ms: 14 * MINUTE_MS,
  longest_wait_ms: 31 * MINUTE_MS,
  average_service_ms: 9 * MINUTE_MS,
};

function buildReport(figures = BUSY_FIGURES) {
  return {
    total: figures,
    days: [{ ...figures, date: '2026-06-10' }],
    hours: Array.from({ length: 24 }, (_unused, hour) => ({ ...(hour === 10 ? figures : EMPTY_FIGURES), hour })),
    service_points: [{ ...figures, id: 'room-1', label: 'Room 01' }],
  };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderReports(handlers = { getReport: () => buildReport() }) {
  const services = createFakeServices({ role: 'admin', handlers });
  await renderApp(services, '/reports');
  await advanceTime(1);
  return services;
}

test("shows the period's figures", async () => {
  await renderReports();

  for (const label of ['Served: 20', 'Average wait: 14 min', 'Longest wait: 31 min', 'Average service: 9 min']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
});

test('labels each bar with its hour and arrivals', async () => {
  await renderReports();

  expect(await screen.findByLabelText('10:00: 24')).toBeOnTheScreen();
});

test('shows the figures of each room', async () => {
  await renderReports();

  expect(await screen.findByText('9 min each · 14 min wait')).toBeOnTheScreen();
});

test('loads the chosen period', async () => {
  await renderReports({ getReport: ({ day_count }) => buildReport({ ...BUSY_FIGURES, served_count: day_count * 10 }) });

  fireEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(await screen.findByLabelText('Served: 300')).toBeOnTheScreen();
});

test('shows the empty state for a period without tickets', async () => {
  await renderReports({ getReport: () => buildReport(EMPTY_FIGURES) });

  expect(await screen.findByText('No tickets in this period')).toBeOnTheScreen();
});

test('retries a failed load', async () => {
  const services = await renderReports({});
  await screen.findByText('No connection – retry');
  services.functions.handlers.getReport = () => buildReport();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Served: 20')).toBeOnTheScreen();
});

test('keeps the figures, with a warning, when a reload fails', async () => {
  const services = await renderReports();
  delete services.functions.handlers.getReport;

  await advanceTime(MINUTE_MS);

  expect(await screen.findByText(/^Couldn’t update/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Served: 20')).toBeOnTheScreen();
});

test('sends no request while another tab has focus', async () => {
  const getReport = jest.fn(() => buildReport());
  await renderReports({ getReport });

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await advanceTime(3 * MINUTE_MS);

  expect(getReport).toHaveBeenCalledTimes(1);
});

test('disables the export until the report has loaded', async () => {
  await renderReports({ getReport: () => new Promise(() => {}) });

  expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
});

test('reports a failed export', async () => {
  const services = await renderReports();
  services.fileExport.exportFile.mockRejectedValue(new Error('ENOSPC'));
  await screen.findByLabelText('Served: 20');

  fireEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));

  expect(await screen.findByText('Couldn’t export the report. Try again.')).toBeOnTheScreen();
});
