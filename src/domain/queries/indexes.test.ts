// The Firestore emulator runs any query without an index; production refuses it.
import fs from 'node:fs';

import { indexes } from '../../../firestore.indexes.json';
import * as sharedQueries from '../query';

const scope = { orgId: 'org', unitId: 'unit' };

const ARGUMENTS_BY_BUILDER = {
  buildUnitQuery: ['servicePoints', scope],
  buildWaitingTicketsQuery: [scope],
  buildExpiredNamesQuery: ['org', 0, 1],
  buildDisplayCallsQuery: [scope, 0, 1],
  buildCreatedTicketsQuery: [scope, { startMs: 0, endMs: 1 }],
  buildUnitTicketsQuery: [scope, []],
  buildFirstAssignedTicketQuery: [scope, null],
  buildCurrentTicketsQuery: [scope],
  buildOpenTicketsQuery: [scope],
  buildStaleTicketsQuery: [scope, 0],
};

const queryModules = fs.readdirSync(__dirname).filter((name) => !name.endsWith('.test.ts'));
const builders = Object.assign({}, sharedQueries, ...queryModules.map((name) => jest.requireActual(`./${name}`)));

/** Returns the composite index that `query` needs, or null: Firestore merges single-field indexes for equality. */
function getRequiredIndex({ collection, filters = [], orderBy }) {
  const isEquality = ([, operator]) => operator === '==' || operator === 'in';
  const sortFields = orderBy ?? filters.filter((filter) => !isEquality(filter)).map(([field]) => [field, 'asc']);
  if (sortFields.length === 0) return null;
  const equalityFields = ['org_id', ...filters.filter(isEquality).map(([field]) => field)];
  const fields = [...equalityFields.map((field) => [field, 'asc']), ...sortFields].map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}

test('ARGUMENTS_BY_BUILDER covers every query builder', () => {
  expect(Object.keys(ARGUMENTS_BY_BUILDER).sort()).toEqual(Object.keys(builders).sort());
});

test('firestore.indexes.json has exactly the composite indexes that the queries need', () => {
  const requiredIndexes = Object.entries(ARGUMENTS_BY_BUILDER)
    .map(([name, args]) => getRequiredIndex(builders[name](...args)))
    .filter(Boolean);
  expect(new Set(indexes)).toEqual(new Set(requiredIndexes));
});
