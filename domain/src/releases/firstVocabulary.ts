import type { SpokenVocabulary } from './vocabulary';

/** Spells out a list such as "id, type=valve|well". */
function terms(list: string): string[] {
  return list.split(/,\s+/).flatMap(entry => {
    const [field, words] = entry.split('=');
    return [
      field,
      ...(words?.split('|') ?? []).map(word => `${field}=${word}`),
    ];
  });
}

/** What a server or a device's database speaks when it does not say. Every release knows this much. */
export const firstVocabulary: SpokenVocabulary = {
  id: 'first',
  collections: {
    zones: terms(`id, name`),
    users: terms(`id, fullName, role=inspector|supervisor|manager, active,
      zoneIds`),
    assets: terms(`id, type=valve|well, code, name, zoneId, lat, lng,
      status=open|closed|running|stopped|unknown, statusAt, statusBy,
      underMaintenance, retired, updatedAt, updatedBy, version`),
    waterLines: terms(`id, code, zoneId, points, points.lat, points.lng,
      diameterMm, retired, updatedAt, updatedBy, version`),
    reports: terms(`id, assetId, title, description,
      priority=low|medium|high|urgent,
      status=new|assigned|in_progress|resolved|closed, createdBy, assigneeId,
      createdAt, updatedAt, version`),
    reportUpdates: terms(`id, reportId, authorId, text,
      statusChange=new|assigned|in_progress|resolved|closed, assigneeId,
      createdAt`),
    commands: terms(`id, assetId, action=open|close|start|stop, note,
      issuedBy, issuedAt, clampedFrom, receivedAt,
      state=queued|sent|accepted|rejected|failed,
      rejectReason=superseded|not permitted,
      rejectDetail=role|zone|under_maintenance|retired|wrong_action|bad_transition|duplicate_code|not_found|id_reused|invalid,
      baseVersion`),
  },
  kinds: {
    command: [
      terms(`assetId, action=open|close|start|stop, note, issuedAt,
      baseVersion, issuedBy`),
    ],
    report: [
      terms(`assetId, title, description,
      priority=low|medium|high|urgent, createdAt, createdBy`),
    ],
    reportUpdate: [
      terms(`reportId, text,
      statusChange=new|assigned|in_progress|resolved|closed, assigneeId,
      createdAt, baseVersion, authorId`),
    ],
    assetEdit: [
      terms(`targetId, issuedAt, baseVersion, target=asset, changes,
      changes.type=valve|well, changes.code, changes.name, changes.zoneId,
      changes.lat, changes.lng,
      changes.status=open|closed|running|stopped|unknown, changes.retired`),
      terms(`targetId, issuedAt, baseVersion, target=waterLine,
      changes, changes.code, changes.zoneId, changes.points, changes.points.lat,
      changes.points.lng, changes.diameterMm, changes.retired`),
    ],
  },
};
