import type { EditTarget } from '@waterops/domain';
import { readShown } from '../../services/database';
import { localApi, localQuery } from '../../services/state';
import type { EditedRecord } from './formValues';

export const { useEditedRecordQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    editedRecord: localQuery<
      EditedRecord | null,
      { target: EditTarget; id: string }
    >(build, ['assets', 'waterLines'], async (db, { target, id }) => {
      const collection = target === 'waterLine' ? 'waterLines' : 'assets';
      return (await readShown(db, collection, 'WHERE id = ?', [id]))[0] ?? null;
    }),
  }),
});
