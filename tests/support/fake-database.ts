import { AppError } from '@/domain/app-error';
import { buildDocument } from '@/domain/documents';
import { runWithTimeout } from '@/domain/timeout';
import { HEALTH_CHECK_TIMEOUT_MS } from '@/services/firebase/health-check';

const OPERATORS = {
  '==': (value, operand) => value === operand,
  in: (value, operand) => operand.includes(value),
  '<': (value, operand) => value !== null && value < operand,
  '<=': (value, operand) => value !== null && value <= operand,
  '>': (value, operand) => value !== null && value > operand,
  '>=': (value, operand) => value !== null && value >= operand,
};

function compareDocuments(first, second, orderBy) {
  const [field, direction] = orderBy.find(([name]) => first[name] !== second[name]) ?? ['id', 'asc'];
  return (first[field] < second[field] ? -1 : 1) * (direction === 'asc' ? 1 : -1);
}

/** An in-memory DatabaseService. Like Firestore, it delivers snapshots asynchronously and is silent while offline. */
export function createFakeDatabase() {
  const documentsByPath = new Map();
  const listeners = new Set();
  let isOnline = true;
  let isDroppingPackets = false;
  let isStalled = false;
  let getServerNowMs = () => Date.now();

  function runQuery({ collection, orgId, filters = [], orderBy = [], limit }) {
    return [...documentsByPath]
      .filter(([path, document]) => path.startsWith(`${collection}/`) && document.org_id === orgId)
      .map(([, document]) => document)
      .filter((document) =>
        filters.every(([field, operator, operand]) => OPERATORS[operator](document[field], operand)),
      )
      .sort((first, second) => compareDocuments(first, second, orderBy))
      .slice(0, limit);
  }

  function notifyListeners(collection) {
    for (const listener of [...listeners]) {
      if (collection === undefined || listener.collection === collection) listener.sendSnapshot();
    }
  }

  function addListener(collection, observer, getValue) {
    const listener = {
      collection,
      observer,
      sendSnapshot: () => isOnline && !isStalled && listeners.has(listener) && observer.onNext(getValue()),
    };
    listeners.add(listener);
    void Promise.resolve().then(listener.sendSnapshot);
    return () => listeners.delete(listener);
  }

  const getDocument = (collection, id) => documentsByPath.get(`${collection}/${id}`) ?? null;

  /** Creates the document with its schema defaults, or merges `fields` into the one with that id. */
  function saveDocument(collection, fields) {
    const document = buildDocument(collection, { ...getDocument(collection, fields.id), ...fields });
    documentsByPath.set(`${collection}/${document.id}`, document);
    notifyListeners(collection);
    return document;
  }

  function requireOnline() {
    if (!isOnline) throw new AppError('network', 'The fake database is offline');
  }

  return {
    watchDocument: (collection, id, observer) => addListener(collection, observer, () => getDocument(collection, id)),
    watchQuery: (query, observer) => addListener(query.collection, observer, () => runQuery(query)),
    async readQuery(query) {
      requireOnline();
      return runQuery(query);
    },
    savePreferences: async (preferences) => void saveDocument('staffPreferences', preferences),
    async checkHealth(unitId) {
      if (isDroppingPackets) await runWithTimeout(HEALTH_CHECK_TIMEOUT_MS, () => new Promise(() => {}));
      requireOnline();
      return { serverTimeMs: getServerNowMs(), revision: getDocument('queueStates', unitId)?.revision ?? 0 };
    },
    async resetConnection() {
      if (!isStalled) return;
      isStalled = false;
      notifyListeners();
    },

    getDocument,
    saveDocument,
    deleteDocument(collection, id) {
      documentsByPath.delete(`${collection}/${id}`);
      notifyListeners(collection);
    },
    setOnline(value) {
      isOnline = value;
      isDroppingPackets = false;
      notifyListeners();
    },
    /** Goes offline so that health checks time out, and listeners stay stalled after `setOnline(true)`. */
    dropPackets() {
      isOnline = false;
      isDroppingPackets = true;
      isStalled = true;
    },
    /** Silences every listener until `resetConnection`, while health checks still pass. */
    stallListeners() {
      isStalled = true;
    },
    resendSnapshots: () => notifyListeners(),
    setServerClock(getNowMs) {
      getServerNowMs = getNowMs;
    },
    /** Ends each listener of `collection` with `error`. */
    failListeners(collection, error) {
      for (const listener of [...listeners].filter((candidate) => candidate.collection === collection)) {
        listeners.delete(listener);
        listener.observer.onError(error);
      }
    },
    getListenerCount: () => listeners.size,
  };
}
