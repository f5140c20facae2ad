import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

import {
  encodeDocument,
  parseDocument,
  type CallEvent,
  type CollectionName,
  type DocumentOf,
  type QueueState,
  type Ticket,
} from '@/domain/documents';
import type { Query, UnitScope } from '@/domain/query';

import { buildFirestoreQuery, getDocumentRef, parseQuerySnapshot, requireOrgDocument } from '../shared/documents';
import { getDatabase } from '../shared/firebase';

export type DocumentKey = [collection: CollectionName, id: string];

/** What an attempt reads in its first round trip, besides the unit's own documents. */
export interface Prefetch {
  documents?: DocumentKey[];
  ticketQueries?: Query<'tickets'>[];
}

/**
 * One attempt to change a unit's queue. It records the version of each document that it reads, and commits its
 * writes in one batch that fails if `queueStates` or an updated document has changed since.
 */
export class QueueChange {
  private readonly snapshotsByPath = new Map<string, DocumentSnapshot>();
  private readonly batch: WriteBatch = getDatabase().batch();
  private stateFields: Partial<QueueState> = {};
  private hasWrites = false;

  /** The results of `Prefetch.ticketQueries`, concatenated. */
  prefetchedTickets: Ticket[] = [];
  nowMs = 0;

  private constructor(readonly scope: UnitScope) {}

  /** Throws `not_found` unless the unit belongs to `scope.orgId`. */
  static async startAttempt(scope: UnitScope, { documents = [], ticketQueries = [] }: Prefetch): Promise<QueueChange> {
    const change = new QueueChange(scope);
    const { unitId } = scope;
    const keys: DocumentKey[] = [['queueStates', unitId], ['units', unitId], ['unitSettings', unitId], ...documents];
    const [snapshots, ticketLists] = await Promise.all([
      getDatabase().getAll(...keys.map((key) => getDocumentRef(...key))),
      Promise.all(ticketQueries.map((query) => change.readQuery(query))),
    ]);
    for (const snapshot of snapshots) change.snapshotsByPath.set(snapshot.ref.path, snapshot);
    // Throws for a unit of another organisation before any result is used.
    change.getUnitDocument('queueStates');
    change.prefetchedTickets = ticketLists.flat();
    change.nowMs = Date.now();
    return change;
  }

  get unit() {
    return this.getUnitDocument('units');
  }

  get settings() {
    return this.getUnitDocument('unitSettings');
  }

  /** The queue state with this attempt's writes applied. */
  get state(): QueueState {
    return { ...this.getUnitDocument('queueStates'), ...this.stateFields };
  }

  /** Returns the document of any organisation, or null. A document that was read before costs no round trip. */
  async readDocument<Name extends CollectionName>(collection: Name, id: string): Promise<DocumentOf<Name> | null> {
    const reference = getDocumentRef(collection, id);
    const snapshot = this.snapshotsByPath.get(reference.path) ?? (await reference.get());
    this.snapshotsByPath.set(reference.path, snapshot);
    return parseDocument(collection, id, snapshot.data());
  }

  async readQuery<Name extends CollectionName>(query: Query<Name>): Promise<DocumentOf<Name>[]> {
    const querySnapshot = await buildFirestoreQuery(query).get();
    for (const snapshot of querySnapshot.docs) {
      if (!this.snapshotsByPath.has(snapshot.ref.path)) this.snapshotsByPath.set(snapshot.ref.path, snapshot);
    }
    return parseQuerySnapshot(query.collection, querySnapshot);
  }

  createTicket(ticket: Ticket): void {
    this.batch.create(getDocumentRef('tickets', ticket.id), encodeDocument(ticket));
    this.updateState({ waiting_count: this.state.waiting_count + 1 });
  }

  updateTicket(ticket: Ticket, fields: Partial<Ticket>): void {
    this.updateDocument('tickets', ticket.id, fields);
    const leavesQueue = ticket.status === 'waiting' && fields.status !== undefined && fields.status !== 'waiting';
    if (leavesQueue) this.updateState({ waiting_count: Math.max(0, this.state.waiting_count - 1) });
  }

  /** Creates the event with the unit's next `sequence`. */
  createCallEvent(event: Omit<CallEvent, 'sequence'>): void {
    const sequence = this.state.call_sequence + 1;
    this.batch.create(getDocumentRef('callEvents', event.id), encodeDocument({ ...event, sequence }));
    this.updateState({ call_sequence: sequence });
  }

  updateCallEvent(event: CallEvent, fields: Partial<CallEvent>): void {
    this.updateDocument('callEvents', event.id, fields);
  }

  updateState(fields: Partial<QueueState>): void {
    this.stateFields = { ...this.stateFields, ...fields };
    this.hasWrites = true;
  }

  /** Commits the writes, if any, and increments `revision`. */
  async commitWrites(): Promise<void> {
    if (!this.hasWrites) return;
    this.updateDocument('queueStates', this.scope.unitId, { ...this.stateFields, revision: this.state.revision + 1 });
    await this.batch.commit();
  }

  /** Returns true if another change was committed after this attempt started. */
  async isOutdated(): Promise<boolean> {
    const latest = await getDocumentRef('queueStates', this.scope.unitId).get();
    return latest.get('revision') !== this.getSnapshot('queueStates', this.scope.unitId).get('revision');
  }

  private getSnapshot(collection: CollectionName, id: string): DocumentSnapshot {
    const snapshot = this.snapshotsByPath.get(`${collection}/${id}`);
    if (!snapshot) throw new Error(`${collection}/${id} was not read in this attempt`);
    return snapshot;
  }

  private getUnitDocument<Name extends 'queueStates' | 'units' | 'unitSettings'>(collection: Name): DocumentOf<Name> {
    const { orgId, unitId } = this.scope;
    const document = parseDocument(collection, unitId, this.getSnapshot(collection, unitId).data());
    return requireOrgDocument(document, orgId, `units/${unitId}`);
  }

  private updateDocument(collection: CollectionName, id: string, fields: object): void {
    const { ref, updateTime } = this.getSnapshot(collection, id);
    this.batch.update(ref, encodeDocument(fields), { lastUpdateTime: updateTime });
    this.hasWrites = true;
  }
}
