import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import display from './display.json';
import errorsAdmin from './errors-admin.json';
import errorsCommon from './errors-common.json';
import errorsPairing from './errors-pairing.json';
import errorsTickets from './errors-tickets.json';
import history from './history.json';
import management from './management.json';
import pairing from './pairing.json';
import queue from './queue.json';
import reports from './reports.json';
import settings from './settings.json';
import units from './units.json';

export const messages = {
  account,
  auth,
  common,
  display,
  history,
  management,
  pairing,
  queue,
  reports,
  settings,
  units,
  errors: { ...errorsAdmin, ...errorsCommon, ...errorsPairing, ...errorsTickets },
};
