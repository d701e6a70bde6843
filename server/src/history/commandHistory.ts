import {
  commandStates,
  coversAllZones,
  fieldsOf,
  fromStored,
  idInput,
  nameInput,
  timeInput,
  zoneIdInput,
} from '@waterops/domain';
import type { Actor, HistoryPage } from '@waterops/domain';
import { z } from 'zod';
import type { Reader } from '../store/types';

const CURSOR = /^([\dT:.-]{23}Z)_([\da-f-]{36})$/;

export const timeOrDay = (timeOfDay: string): z.ZodType<string, string> =>
  z.union([timeInput, z.iso.date().overwrite(day => `${day}T${timeOfDay}Z`)]);

/** Programs that build a query from a form send an empty value for none. */
function orBlank<T>(input: z.ZodType<T>): z.ZodOptional<z.ZodType<T | ''>> {
  return input.or(z.literal('')).optional();
}

export const historyQuerySchema = z.object({
  assetId: orBlank(idInput),
  userId: orBlank(nameInput),
  zoneId: orBlank(zoneIdInput),
  state: orBlank(z.enum(commandStates)),
  from: orBlank(timeOrDay('00:00:00.000')),
  to: orBlank(timeOrDay('23:59:59.999')),
  cursor: orBlank(z.string().regex(CURSOR)),
  limit: z.coerce.number().int().min(1).max(1_000).default(100),
});

/** Commands on assets that are now in the reviewer's zones, newest first. */
export async function readHistory(
  reader: Reader,
  reviewer: Actor,
  filter: z.infer<typeof historyQuerySchema>,
): Promise<HistoryPage> {
  const [, beforeTime, beforeId] = CURSOR.exec(filter.cursor ?? '') ?? [];
  let query = reader.db
    .selectFrom('commands')
    .select(fieldsOf('commands'))
    .orderBy('issuedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(filter.limit + 1);

  const comparisons = [
    ['assetId', '=', filter.assetId],
    ['issuedBy', '=', filter.userId],
    ['state', '=', filter.state],
    ['issuedAt', '>=', filter.from],
    ['issuedAt', '<=', filter.to],
    ['issuedAt', '<=', beforeTime],
  ] as const;
  for (const [column, operator, value] of comparisons) {
    query = value ? query.where(column, operator, value) : query;
  }
  if (beforeId) {
    query = query.where(eb =>
      eb('issuedAt', '<', beforeTime).or('id', '<', beforeId),
    );
  }
  const zoneLimits = [
    ...(coversAllZones(reviewer) ? [] : [reviewer.zoneIds]),
    ...(filter.zoneId ? [[filter.zoneId]] : []),
  ];
  for (const zoneIds of zoneLimits) {
    query = query.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('assets')
          .select('assets.id')
          .whereRef('assets.id', '=', 'commands.assetId')
          .where(reader.isAnyOf('zoneId', zoneIds)),
      ),
    );
  }

  const found = await query.execute();
  const commands = found
    .slice(0, filter.limit)
    .map(row => fromStored('commands', row));
  const last = commands.at(-1);
  return {
    commands,
    cursor: last ? `${last.issuedAt}_${last.id}` : null,
    hasMore: found.length > filter.limit,
  };
}
