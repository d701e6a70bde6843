import {
  commandStates,
  historySorts,
  idInput,
  nameInput,
  outcomes,
  sortOrders,
  timeInput,
  zoneIdInput,
} from '@waterops/domain';
import type { Actor, Command, HistoryPage } from '@waterops/domain';
import { z } from 'zod';
import type { Reader } from '../store/types';
import { groupsOf } from './groups';
import { readInTimeOrder } from './inTimeOrder';
import { reviewedZones } from './matching';
import type { Scope } from './matching';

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
  sort: orBlank(z.enum(historySorts)),
  order: orBlank(z.enum(sortOrders)),
  cursor: orBlank(z.string().regex(CURSOR)),
  limit: z.coerce.number().int().min(1).max(1_000).default(100),
});

/** Commands on assets that are now in the reviewer's zones. Among equals the newest comes first. */
export async function readHistory(
  reader: Reader,
  reviewer: Actor,
  filter: z.infer<typeof historyQuerySchema>,
): Promise<HistoryPage> {
  const [, issuedAt, id] = CURSOR.exec(filter.cursor ?? '') ?? [];
  const [sort, order] = [
    filter.sort || 'time',
    filter.order || 'desc',
  ] as const;
  const scope: Scope = {
    zoneId: await reviewedZones(reader, reviewer, filter.zoneId),
    state: filter.state ? [filter.state] : outcomes,
    assetId: filter.assetId,
    issuedBy: filter.userId,
    from: filter.from,
    to: filter.to,
  };
  const groups = await groupsOf(reader, scope, sort, order, id);

  const found: Command[] = [];
  let after = id ? { issuedAt, id } : undefined;
  for await (const group of groups) {
    found.push(
      ...(await readInTimeOrder(reader, group, {
        order: sort === 'time' ? order : 'desc',
        limit: filter.limit + 1 - found.length,
        after,
      })),
    );
    after = undefined;
    if (found.length > filter.limit) {
      break;
    }
  }
  const commands = found.slice(0, filter.limit);
  const last = commands.at(-1);
  return {
    commands,
    cursor: last ? `${last.issuedAt}_${last.id}` : null,
    hasMore: found.length > filter.limit,
  };
}
