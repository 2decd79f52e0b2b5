import { differenceBy, invariant } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { getTargetKey } from '@/lib/targets/findTargets';
import type { Target, TargetFields } from '@/types/target.types';
import type { RecordService } from './record.service';
import type { Database } from './storage/database';

export type TargetService = ReturnType<typeof createTargetService>;

export function createTargetService({ targets }: Database, records: RecordService) {
  /** Leaves out each duplicate of a stored target, so an interrupted call can be repeated. */
  function addTargets(fieldsList: readonly TargetFields[]) {
    const createdAt = new Date().toISOString();
    const newFields = differenceBy(fieldsList, targets.store.getState(), getTargetKey);
    targets.putRows(
      newFields.map((fields) => ({ ...fields, id: createUuid(), createdAt, updatedAt: createdAt })),
    );
  }

  /** Returns the new target, or the stored one that fields duplicates. */
  function addTarget(fields: TargetFields): Target {
    addTargets([fields]);
    const key = getTargetKey(fields);
    const target = targets.store.getState().find((candidate) => getTargetKey(candidate) === key);
    invariant(target, 'addTargets stored no target for fields');
    return target;
  }

  function updateTarget(target: Target, fields: TargetFields) {
    records.deleteImages(listRecordIds(target.id));
    targets.putRows([{ ...target, ...fields, updatedAt: new Date().toISOString() }]);
  }

  /** The target is deleted last, so an interrupted deletion leaves no record with a dangling targetId. */
  function deleteTarget(targetId: string, recordAction: 'unassign' | 'delete') {
    const recordIds = listRecordIds(targetId);
    if (recordAction === 'delete') records.deleteRecords(recordIds);
    else records.updateRecords(recordIds, { targetId: null });
    targets.deleteRows([targetId]);
  }

  function listRecordIds(targetId: string): string[] {
    return records.store
      .getState()
      .filter((summary) => summary.targetId === targetId)
      .map((summary) => summary.id);
  }

  return {
    store: targets.store,
    getTarget: targets.getRow,
    addTarget,
    addTargets,
    updateTarget,
    deleteTarget,
  };
}
