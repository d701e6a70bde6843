import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../services/state';
import {
  acknowledgeRejections,
  selectConnection,
  useQueueQuery,
} from '../../../services/sync';
import { Notice, PushButton, WrapRow } from '../../../shared/components';
import { useFormat } from '../../../shared/utils';
import { describeAction } from '../itemViews';
import { describeState } from '../wording';

interface RejectionNoticeProps {
  onReview(): void;
}

/** Stays until it is answered, but is no dialog: the user may be in the middle of other work. */
export function RejectionNotice({
  onReview,
}: RejectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const hasUnseen = useAppSelector(
    state => selectConnection(state).unacknowledged > 0,
  );
  const { data } = useQueueQuery(undefined, { skip: !hasUnseen });
  const unseen =
    data?.entries.filter(entry => entry.rejection?.acknowledged === false) ??
    [];
  if (!hasUnseen || unseen.length === 0) {
    return null;
  }

  const [first] = unseen;
  const isSingle = unseen.length === 1;
  const reason = isSingle && describeState(t, format, first, true);
  const warning =
    unseen.some(entry => entry.item.kind === 'command') &&
    t('queue.rejected.checkAsset');
  return (
    <Notice
      flush
      tone="danger"
      testID="rejection-notice"
      title={
        isSingle
          ? t('queue.rejected.single', { action: describeAction(t, first) })
          : t('queue.rejected.several', { total: unseen.length })
      }
      message={[reason, warning].filter(Boolean).join(' ')}
    >
      <WrapRow>
        <PushButton
          tone="danger"
          label={t('queue.rejected.review')}
          onPress={onReview}
        />
        <PushButton
          tone="danger"
          variant="plain"
          label={t('common.dismiss')}
          onPress={() =>
            dispatch(acknowledgeRejections(unseen.map(entry => entry.id)))
          }
        />
      </WrapRow>
    </Notice>
  );
}
