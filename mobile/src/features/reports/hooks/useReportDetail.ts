import {
  canBeAssigned,
  coversZone,
  transitionsOffered,
} from '@waterops/domain';
import type {
  Report,
  ReportStatus,
  ReportUpdate,
  StaffMember,
} from '@waterops/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from '../../../i18n';
import type { Shown } from '../../../services/database';
import { submitWithPhotos } from '../../../services/photos';
import { useStaffQuery, useUser } from '../../../services/state';
import { useRejectedItem, useSubmit } from '../../../services/sync';
import { useToast } from '../../../shared/components';
import { stepTo } from '../steps';
import type { Step } from '../steps';
import type { Subject } from '../subjects';
import { usePhotoInput } from './usePhotoInput';
import type { PhotoInput } from './usePhotoInput';

export interface ReportRecords {
  report: Shown<Report>;
  subject: Subject;
  updates: Shown<ReportUpdate>[];
  /** Whether it is the only open report on its asset. */
  isLastOpen: boolean;
}

/** An update being written: text alone, or a change of status. */
interface Entry {
  sheet: 'note' | 'assignee' | null;
  change?: { to: ReportStatus; step: Step };
  /** The report's version when the user chose, so that a change they have not seen is not overruled. */
  baseVersion?: number;
  /** The rejected update that this one corrects, and its text. */
  replaces?: string;
  text?: string;
}

export interface ReportDetail {
  isInMyZones: boolean;
  transitions: ReportStatus[];
  assignees: StaffMember[];
  entry: Entry;
  photos: PhotoInput;
  failure: string | undefined;
  isSaving: boolean;
  /** Without a status, it begins a plain update. */
  begin(to?: ReportStatus): void;
  save(text: string, assigneeId?: string): void;
  close(): void;
}

export function useReportDetail(
  { report, subject, updates }: ReportRecords,
  resend: string | undefined,
): ReportDetail {
  const { t } = useTranslation();
  const toast = useToast();
  const user = useUser();
  const { data: staff = [] } = useStaffQuery();
  const { submit, isSaving, problem, forgetProblem } =
    useSubmit(submitWithPhotos);
  const photos = usePhotoInput();
  const [entry, setEntry] = useState<Entry>({ sheet: null });
  const isInMyZones = coversZone(user, subject.zoneId);
  const transitions = transitionsOffered(user, report.status);
  // A slow save must not close a sheet that was opened after its own.
  const close = (): void =>
    setEntry(latest => (latest === entry ? { ...entry, sheet: null } : latest));
  const open = (to: ReportStatus | undefined, more?: Partial<Entry>): void => {
    forgetProblem();
    setEntry({
      sheet: to === 'assigned' ? 'assignee' : 'note',
      change: to && { to, step: stepTo(report, to) },
      baseVersion: report.version,
      ...more,
    });
  };

  const rejected = useRejectedItem('reportUpdate', resend);
  const correctRejected = useEffectEvent(() => {
    if (rejected) {
      const { id, payload } = rejected;
      // Of a superseded update the server has kept all but the change of status.
      const lost = updates.some(update => update.id === id)
        ? undefined
        : payload;
      photos.reset(lost?.photoIds);
      open(
        transitions.find(to => to === payload.statusChange),
        { replaces: id, text: lost?.text },
      );
    }
  });
  useEffect(() => correctRejected(), [rejected?.id]);

  return {
    isInMyZones,
    transitions,
    assignees: staff.filter(member => canBeAssigned(member, subject.zoneId)),
    entry,
    photos,
    failure: problem && t(`common.block.${problem}`),
    isSaving: isSaving || photos.isAdding,
    begin: to => {
      if (!isInMyZones) {
        toast(t('common.block.zone'), 'warning');
        return;
      }
      photos.reset();
      open(to);
    },
    save: async (text, assigneeId) => {
      const to = entry.change?.to;
      // As on the server, a note outlives a change of status that someone else overtook.
      const isOvertaken =
        (text || photos.ids.length > 0) &&
        to &&
        report.version !== entry.baseVersion &&
        !transitions.includes(to);
      const statusChange = isOvertaken ? undefined : to;
      const submission =
        entry.sheet &&
        (await submit({
          kind: 'reportUpdate',
          payload: {
            reportId: report.id,
            text,
            statusChange,
            assigneeId,
            photoIds: photos.ids,
          },
          baseVersion: entry.baseVersion,
          replaces: entry.replaces,
        }));
      if (submission?.ok) {
        close();
        if (isOvertaken) {
          toast(t('reports.detail.overtaken'), 'warning');
        }
      }
    },
    close,
  };
}
