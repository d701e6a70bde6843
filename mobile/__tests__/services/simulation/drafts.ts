import { lineFields } from '../support/town';
import { jobDraft } from './jobs';

const edit = (target, targetId, changes, options = {}) => ({
  kind: 'assetEdit',
  payload: { target, targetId, changes },
  ...options,
});

/** Something that the device's user might do next, given what is on their screen. */
export async function nextDraft(dice, device, role) {
  const assets = (await device.shown('assets')).filter(one => !one.retired);
  const lines = await device.shown('waterLines');
  const reports = await device.shown('reports');
  if (assets.length === 0 || lines.length === 0) {
    return null;
  }
  // Most work falls on the first few assets, so that crews collide.
  const asset = dice.pick(dice.chance(0.6) ? assets.slice(0, 2) : assets);
  const label = `D${device.number}-${device.lastId}`;
  const manages = Number(role === 'manager');

  const command = () => {
    const [on, off] =
      asset.type === 'valve' ? ['open', 'close'] : ['start', 'stop'];
    const isOn = ['open', 'running'].includes(asset.status);
    const confirmsStatus = dice.chance(0.15);
    const action = isOn === confirmsStatus ? on : off;
    return {
      kind: 'command',
      payload: { assetId: asset.id, action },
      confirmsStatus,
    };
  };
  const report = () => ({
    kind: 'report',
    payload: {
      ...(dice.chance(0.8)
        ? { assetId: asset.id }
        : { lineId: dice.pick(lines).id, ...lineFields.points[0] }),
      title: `Leak ${label}`,
      priority: dice.pick(['low', 'medium', 'high', 'urgent']),
    },
  });
  const check = () => ({
    kind: 'check',
    payload: {
      assetId: asset.id,
      condition: dice.pick(['ok', 'stiff', 'seized']),
    },
  });
  const update = () => {
    const changes = ['assigned', 'in_progress', 'resolved', 'resolved'];
    const statusChange =
      role === 'inspector'
        ? null
        : dice.pick(manages ? [...changes, 'closed'] : changes);
    return {
      kind: 'reportUpdate',
      payload: {
        reportId: dice.pick(reports).id,
        text: `Note ${label}`,
        statusChange,
        assigneeId: statusChange === 'assigned' ? 'nightInspector' : null,
      },
    };
  };
  const change = () =>
    dice.weighted([
      [4, edit('asset', asset.id, { name: label })],
      [2, edit('asset', asset.id, { name: label, turns: dice.between(1, 3) })],
      [2, edit('asset', asset.id, { status: 'unknown' })],
      [1, edit('asset', asset.id, { zoneId: dice.pick(['north', 'south']) })],
      [1, edit('asset', asset.id, { retired: true })],
      [
        2,
        edit('waterLine', dice.pick(lines).id, {
          diameterMm: dice.between(50, 900),
        }),
      ],
    ]);
  const create = () => {
    const valve = { type: 'valve', status: 'open', lat: 1, lng: 2 };
    const [target, fields] = dice.pick([
      ['asset', valve],
      ['waterLine', lineFields],
    ]);
    const changes = { ...fields, code: label, zoneId: 'north' };
    return edit(target, device.newId(), changes, { baseVersion: 0 });
  };

  return dice.weighted([
    [10, command],
    [2, report],
    [2, check],
    [5, () => jobDraft(dice, device, assets)],
    [reports.length > 0 ? 4 : 0, update],
    [5 * manages, change],
    [2 * manages, create],
  ])();
}
