import { updateTextInput } from '@waterops/domain';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { AppText, ChoiceSheet, NoteSheet } from '../../../shared/components';
import { useSheetDraft } from '../../../shared/utils';
import type { ReportDetail, ReportRecords } from '../hooks/useReportDetail';
import { effectsOf } from '../steps';
import { PhotoField } from './PhotoField';

interface UpdateSheetsProps {
  records: ReportRecords;
  detail: ReportDetail;
}

const requiredText = updateTextInput.min(1, 'required');

export function UpdateSheets({
  records,
  detail,
}: UpdateSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { report } = records;
  const { photos } = detail;
  const { sheet, change, text } = detail.entry;
  const hasPhotos = photos.ids.length > 0;
  const draftKey = `update/${report.id}`;
  useSheetDraft(
    sheet === 'note' ? `${draftKey}/photos` : undefined,
    hasPhotos ? photos.ids : null,
    photos.reset,
  );
  const title = t(
    change ? `reports.steps.${change.step}` : 'reports.detail.addUpdate',
  );
  const effects =
    change &&
    effectsOf(change.step, records).map(effect => (
      <AppText key={effect}>{t(`reports.effects.${effect}`)}</AppText>
    ));
  return (
    <>
      <NoteSheet
        visible={sheet === 'note'}
        title={title}
        subtitle={report.title}
        note={{
          label: t(change ? 'reports.detail.note' : 'reports.detail.update'),
          input: change || hasPhotos ? updateTextInput : requiredText,
          initial: text,
        }}
        attached={{
          view: <PhotoField photos={photos} />,
          isUnsaved: hasPhotos,
        }}
        draftKey={draftKey}
        confirm={{
          label: t(change ? 'common.confirm' : 'common.save'),
          busy: detail.isSaving,
        }}
        failure={detail.failure}
        onConfirm={detail.save}
        onClose={detail.close}
      >
        {effects}
      </NoteSheet>
      <ChoiceSheet
        visible={sheet === 'assignee'}
        title={title}
        choices={detail.assignees.map(({ id, fullName, role }) => ({
          value: id,
          label: fullName,
          meta: t(`common.role.${role}`),
        }))}
        value={report.assigneeId}
        onChange={assigneeId => detail.save('', assigneeId)}
        onClose={detail.close}
      >
        {effects}
      </ChoiceSheet>
    </>
  );
}
