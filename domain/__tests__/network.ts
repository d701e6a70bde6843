import { emptyLedger, itemSchema, judgeAct, receivedAct } from '../src';

export const inspector = {
  id: 'inspector',
  role: 'inspector',
  zoneIds: ['north'],
};
export const supervisor = {
  id: 'supervisor',
  role: 'supervisor',
  zoneIds: ['north'],
};
export const manager = { id: 'manager', role: 'manager', zoneIds: [] };

export const minute = count =>
  new Date(Date.UTC(2027, 0, 1, 10, count)).toISOString();
export const uuid = count =>
  `00000000-0000-4000-8000-${String(count).padStart(12, '0')}`;

/** A ledger with one valve of unknown status, and ways to send it items. */
export function smallNetwork() {
  const ledger = emptyLedger();
  for (const id of ['north', 'south']) {
    ledger.zones.set(id, { id, name: id, boundary: [] });
  }
  for (const actor of [inspector, supervisor, manager]) {
    ledger.users.set(actor.id, { ...actor, fullName: actor.id, active: true });
  }
  const valveId = uuid(1);
  let sent = 100;

  function send(
    actor,
    kind,
    payload,
    {
      device = 'phone',
      id = uuid(++sent),
      now = minute(600),
      lostAt,
      ...arrival
    } = {},
  ) {
    const act = receivedAct(
      itemSchema.parse({ id, kind, payload, lostAt }),
      actor,
      device,
      { receivedAt: now, ...arrival },
    );
    const verdict = judgeAct(act, ledger);
    return {
      id,
      outcome: verdict.detail ?? verdict.reason ?? verdict.status,
      verdict,
      command: ledger.commands.get(id),
    };
  }

  const network = {
    ledger,
    valveId,
    send,
    valve: () => ledger.assets.get(valveId),
    command: (actor, action, at, baseVersion, options) =>
      send(
        actor,
        'command',
        { assetId: valveId, action, issuedAt: minute(at), baseVersion },
        options,
      ),
    edit: (
      changes,
      at,
      baseVersion,
      { actor = manager, targetId = valveId, ...options } = {},
    ) =>
      send(
        actor,
        'assetEdit',
        {
          target: 'asset',
          targetId,
          changes,
          issuedAt: minute(at),
          baseVersion,
        },
        options,
      ),
    report: priority =>
      send(inspector, 'report', {
        assetId: valveId,
        title: 'Leak',
        priority,
        createdAt: minute(1),
      }).id,
    update: (
      actor,
      reportId,
      fields,
      at = 2,
      baseVersion = ledger.reports.get(reportId).version,
    ) =>
      send(actor, 'reportUpdate', {
        reportId,
        ...fields,
        createdAt: minute(at),
        baseVersion,
      }),
  };
  network.edit(
    { type: 'valve', code: 'V-1', zoneId: 'north', lat: 32, lng: 36 },
    0,
    0,
  );
  return network;
}
