import type { Store } from '@reduxjs/toolkit';

import { describeError } from '../../services/describeError';
import type { Services } from '../../services/services';
import type { StorageEntry } from '../../services/storage';
import type { RootState } from '../rootReducer';
import type { LoadedSave } from './loadSave';
import { readManifest, removeObsoleteRecords, writeManifest } from './manifest';
import { encodeRecord, findChangedRecords, type RecordMap } from './records';
import { selectHasWriteFailed, writeFailed, writeRecovered } from './saveStatusSlice';
import { formatRecordKey, parseRecordKeys } from './storageKeys';

type ObservedStore = Pick<Store<RootState>, 'dispatch' | 'getState' | 'subscribe'>;
type WriterServices = Pick<Services, 'storage' | 'monitoring'>;

/** Mirrors the saved slices of a store to storage, one write at a time. */
export class SaveWriter {
  private readonly services: WriterServices;
  private store: ObservedStore | undefined;
  private generation: number;
  private retainedKeys: string[];
  private isRewritePending: boolean;
  private pendingRecords: RecordMap = new Map();
  private lastFlush = Promise.resolve(true);

  constructor(services: WriterServices, save: LoadedSave) {
    this.services = services;
    this.generation = save.manifest.generation;
    this.retainedKeys = [...save.manifest.retainedKeys, ...save.unreadableKeys];
    this.isRewritePending = save.requiresRewrite;
  }

  observeStore(store: ObservedStore): void {
    this.store = store;
    let previousState = store.getState();
    store.subscribe(() => {
      const changedRecords = findChangedRecords(previousState, store.getState());
      previousState = store.getState();
      if (changedRecords.size > 0) {
        this.pendingRecords = new Map([...this.pendingRecords, ...changedRecords]);
        void this.flush();
      }
    });
  }

  /** Makes the next write store the whole state as a new generation. */
  requestRewrite(): void {
    this.isRewritePending = true;
  }

  /** Lets the next rewrite remove the unreadable records. */
  releaseRetainedKeys(): void {
    this.retainedKeys = [];
  }

  /**
   * Resolves to whether every change made so far is stored. The write starts in a microtask, so
   * actions dispatched in one synchronous run share one batch.
   */
  flush(): Promise<boolean> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingChanges());
    return this.lastFlush;
  }

  private async writePendingChanges(): Promise<boolean> {
    const { store, pendingRecords, isRewritePending } = this;
    if (store === undefined) {
      throw new Error('SaveWriter.flush requires a prior call to observeStore');
    }
    this.pendingRecords = new Map();
    this.isRewritePending = false;
    try {
      if (isRewritePending) {
        await this.writeGeneration(store.getState());
      } else {
        await this.writeRecords(this.generation, pendingRecords);
      }
    } catch (error) {
      this.pendingRecords = new Map([...pendingRecords, ...this.pendingRecords]);
      this.isRewritePending ||= isRewritePending;
      if (!selectHasWriteFailed(store.getState())) {
        this.services.monitoring.reportEvent('recordWriteFailed', describeError(error));
        store.dispatch(writeFailed());
      }
      return false;
    }
    if (selectHasWriteFailed(store.getState())) {
      store.dispatch(writeRecovered());
    }
    return true;
  }

  /** Removals come last, so a solved board is removed only after its solve is stored. */
  private async writeRecords(generation: number, records: RecordMap): Promise<void> {
    const entries: StorageEntry[] = [];
    const removedKeys: string[] = [];
    for (const [recordId, value] of records) {
      const storageKey = formatRecordKey(generation, recordId);
      if (value === undefined) {
        removedKeys.push(storageKey);
      } else {
        entries.push([storageKey, encodeRecord(value)]);
      }
    }
    if (entries.length > 0) {
      await this.services.storage.setEntries(entries);
    }
    if (removedKeys.length > 0) {
      await this.services.storage.removeEntries(removedKeys);
    }
  }

  /** Writes `state` beside the current generation. The manifest write is the commit point. */
  private async writeGeneration(state: RootState): Promise<void> {
    const { storage } = this.services;
    const usedGenerations = parseRecordKeys(await storage.getKeys()).map(
      (location) => location.generation,
    );
    const manifest = {
      generation: Math.max(this.generation, ...usedGenerations) + 1,
      retainedKeys: this.retainedKeys,
    };
    // Frees the space of an earlier failed attempt, unless its manifest write did take effect.
    const committedGeneration = (await readManifest(storage))?.generation ?? this.generation;
    await removeObsoleteRecords(storage, { ...manifest, generation: committedGeneration });
    await this.writeRecords(manifest.generation, findChangedRecords({}, state));
    await writeManifest(storage, manifest);
    this.generation = manifest.generation;
    await removeObsoleteRecords(storage, manifest);
  }
}
