import type { ItemKind, ItemOf } from '@waterops/domain';
import type { TFunction } from '../../i18n';
import type { QueueEntry } from '../../services/sync';
import { assetIcons } from '../../shared/components';
import type { IconName } from '../../shared/components';
import type { StackRoutes } from '../../shared/routes';
import type { Formats } from '../../shared/utils';
import { describeChanges, editVerb } from './editWording';

type Destination = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

interface Words {
  format: Formats;
  zoneName(zoneId: string): string;
}

/** How the Sync Queue shows one item. */
interface ItemView {
  icon: IconName;
  /** What the user did and to what: "Close V-12". */
  action: string;
  /** What the user wrote or entered, which after a rejection may exist nowhere else. */
  content(words: Words): (string | false | null | undefined)[];
  /** The asset to look at after a rejection. */
  assetId?: string;
  /** The form in which a rejected item can be corrected. */
  form?: Destination;
}

type ViewMaker<K extends ItemKind> = (
  t: TFunction,
  item: ItemOf<K>,
  labels: { code: string; title: string | null; isRejected: boolean },
) => ItemView;

function photoCount(
  t: TFunction,
  { photoIds }: { photoIds?: string[] | null },
): string | null | undefined {
  return photoIds && t('photos.count', { count: photoIds.length });
}

const views: { [K in ItemKind]: ViewMaker<K> } = {
  command: (t, { payload: { action, note, assetId } }, { code }) => ({
    icon: assetIcons[
      action === 'open' || action === 'close' ? 'valve' : 'well'
    ],
    action: t(`queue.item.command.${action}`, { code }),
    content: () => [note],
    assetId,
  }),
  check: (t, { payload: { condition, turns, note, assetId } }, { code }) => ({
    icon: 'checkbox-outline',
    action: t('queue.item.check', { code }),
    content: () => [
      t(`common.condition.${condition}`),
      typeof turns === 'number' && t('common.turns', { count: turns }),
      note,
    ],
    assetId,
  }),
  report: (t, { id, payload }, { code }) => ({
    icon: 'clipboard-outline',
    action: t('queue.item.report', { code }),
    content: () => [payload.title, payload.description, photoCount(t, payload)],
    form: { name: 'ReportForm', params: { resend: id } },
  }),
  reportUpdate: (t, { id, payload }, { code, title }) => ({
    icon: 'chatbox-outline',
    action: t(`queue.item.update.${payload.statusChange ?? 'text'}`, { code }),
    content: () => [title, payload.text, photoCount(t, payload)],
    form: {
      name: 'ReportDetail',
      params: { reportId: payload.reportId, resend: id },
    },
  }),
  assetEdit: (t, { id, payload }, { code }) => ({
    icon: 'create-outline',
    action: t(`queue.item.${payload.target}.${editVerb(payload)}`, { code }),
    content: ({ format, zoneName }) => [
      describeChanges(t, format, payload, zoneName),
    ],
    form: { name: 'AssetForm', params: { resend: id } },
  }),
  job: (t, { payload }, { title, isRejected }) => ({
    icon: 'list-outline',
    action: t(`jobs.queue.${payload.type}`, { title: title ?? '' }),
    content: () => [
      payload.note,
      isRejected && payload.type === 'isolation' && t('jobs.queue.rejected'),
    ],
  }),
  jobUpdate: (t, { payload }, { title }) => ({
    icon: 'list-outline',
    action: t('jobs.queue.update', { title: title ?? '' }),
    content: () => [
      payload.stage && t(`jobs.state.${payload.stage}`),
      payload.note,
    ],
  }),
  switchList: (t, { id, payload: { listId, name, retired } }) => ({
    icon: 'swap-vertical-outline',
    action: t(`jobs.queue.${retired ? 'deleteList' : 'saveList'}`, {
      title: name,
    }),
    content: () => [],
    form: { name: 'SwitchListForm', params: { listId, resend: id } },
  }),
};

export function viewOf<K extends ItemKind>(
  t: TFunction,
  entry: Omit<QueueEntry, 'item'> & { item: ItemOf<K> },
): ItemView {
  const { item, subjectCode: code, reportTitle: title } = entry;
  const isRejected = entry.state === 'rejected';
  return views[item.kind](t, item, { code, title, isRejected });
}

export function describeAction(t: TFunction, entry: QueueEntry): string {
  return viewOf(t, entry).action;
}
