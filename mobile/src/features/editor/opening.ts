import { pointsInput } from '@waterops/domain';
import type { EditTarget, ItemOf, Point, Zone } from '@waterops/domain';
import { typedPoint, valuesOf } from './formValues';
import type { EditedRecord, FormValues } from './formValues';

/** What the form starts from. */
export interface Opening {
  /** As it was when the form opened. Absent when creating. */
  record?: EditedRecord;
  /** Absent for a record that has never been sent. */
  targetId?: string;
  values: FormValues;
  /** Under which half-entered values are kept. */
  draftKey: string;
  /** The rejected item that saving replaces. */
  resent?: { id: string; retires: boolean; hasLaterStatus: boolean };
}

export function openingOf(
  asked: Partial<Point> & { target: EditTarget },
  record: EditedRecord | undefined,
  zones: readonly Zone[],
): Opening {
  if (record) {
    const values = valuesOf(asked.target, record);
    return { record, targetId: record.id, values, draftKey: record.id };
  }
  const pressed = pointsInput.element.safeParse(asked).data;
  const values = {
    ...valuesOf(
      asked.target,
      zones.length === 1 ? { zoneId: zones[0].id } : {},
    ),
    ...(pressed && typedPoint(pressed)),
  };
  return { values, draftKey: `new/${values.lat}/${values.lng}` };
}

/** A rejected edit, laid over the record as it now stands. */
export function reopeningOf(
  { id, payload }: ItemOf<'assetEdit'>,
  record: EditedRecord | undefined,
): Opening {
  const { target, targetId, changes, issuedAt } = payload;
  const values = valuesOf(target, { ...record, ...changes });
  // Sent again, the old status would outrank what a crew has done since.
  const laterStatus =
    record && 'status' in record && (record.statusAt ?? '') > issuedAt
      ? record.status
      : values.status;
  return {
    record,
    // Rejected items that followed a rejected creation name this id.
    targetId,
    values: { ...values, status: laterStatus },
    draftKey: id,
    resent: {
      id,
      retires: changes.retired === true,
      hasLaterStatus: laterStatus !== values.status,
    },
  };
}
