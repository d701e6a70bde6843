import assert from 'node:assert';

const statusAfter = {
  open: 'open',
  close: 'closed',
  start: 'running',
  stop: 'stopped',
};

const isOpen = ({ status }) => status !== 'resolved' && status !== 'closed';
const locks = ({ priority }) => priority === 'high' || priority === 'urgent';

/** The asset or line that an item sets fields of, and those fields. */
export function writeOf({ kind, payload }) {
  if (kind === 'command') {
    const changes = { status: statusAfter[payload.action] };
    return { id: payload.assetId, changes };
  }
  return kind === 'assetEdit'
    ? { id: payload.targetId, changes: payload.changes }
    : null;
}

/**
 * What the server should hold, worked out from the items in their order of
 * arrival. It shares no code with the product. It predicts the verdict on each
 * command and edit; for updates to a known report it follows the server's.
 */
export class Model {
  /** Assets and lines: their fields, their version and every write accepted. */
  records = new Map();
  reports = new Map();
  /** By item id, in order of arrival. */
  judged = new Map();

  create(id, fields) {
    const defaults = fields.type ? { underMaintenance: false } : {};
    this.records.set(id, {
      fields: { retired: false, ...defaults, ...fields },
      version: 1,
      writes: [],
    });
  }

  receive(item, result, sender) {
    const verdict = result.detail ?? result.reason ?? result.status;
    const first = this.judged.get(item.id);
    const expected = first?.verdict ?? this.predict(item, sender) ?? verdict;
    assert.equal(
      verdict,
      expected,
      `verdict on ${JSON.stringify(item)} is ${verdict}, not ${expected}`,
    );
    if (!first) {
      this.judged.set(item.id, { verdict, userId: sender.user.id });
      if (verdict === 'accepted') {
        this.apply(item, sender);
      }
    }
  }

  predict(item, sender) {
    const { kind, payload } = item;
    if (kind === 'reportUpdate') {
      return this.reports.has(payload.reportId) ? undefined : 'not_found';
    }
    const { role, zoneIds } = sender.user;
    const creates = kind === 'assetEdit' && payload.baseVersion === 0;
    const record = this.records.get(payload.assetId ?? payload.targetId);
    const fields = creates ? payload.changes : record?.fields;
    if (!fields || fields.retired) {
      return fields ? 'retired' : 'not_found';
    }
    const commands = kind === 'command';
    if (
      (kind === 'assetEdit' && role !== 'manager') ||
      (commands && fields.type === 'well' && role === 'inspector')
    ) {
      return 'role';
    }
    const everywhere = role === 'manager' && zoneIds.length === 0;
    const zones = [fields.zoneId, payload.changes?.zoneId ?? fields.zoneId];
    if (!everywhere && !zones.every(zone => zoneIds.includes(zone))) {
      return 'zone';
    }
    if (commands && fields.underMaintenance && role === 'inspector') {
      return 'under_maintenance';
    }
    return !creates && kind !== 'report' && this.overtaken(item, record, sender)
      ? 'superseded'
      : 'accepted';
  }

  overtaken(item, record, sender) {
    return Object.keys(writeOf(item).changes).some(field => {
      const standing = record.writes.findLast(write => field in write.changes);
      return (
        standing &&
        standing.origin !== sender.origin &&
        standing.version > item.payload.baseVersion &&
        standing.rank > this.rank(item, sender)
      );
    });
  }

  rank({ id, payload }, { receivedAt }) {
    const stated = Date.parse(payload.issuedAt);
    const believed = stated > receivedAt + 600_000 ? receivedAt : stated;
    return new Date(believed).toISOString() + id;
  }

  apply(item, sender) {
    const { id, kind, payload } = item;
    const write = writeOf(item);
    if (kind === 'assetEdit' && payload.baseVersion === 0) {
      this.create(write.id, write.changes);
    } else if (write) {
      const record = this.records.get(write.id);
      Object.assign(record.fields, write.changes);
      record.writes.push({
        changes: write.changes,
        version: ++record.version,
        origin: sender.origin,
        rank: this.rank(item, sender),
      });
    } else if (kind === 'report') {
      const report = { ...payload, status: 'resolved' };
      this.reports.set(id, report);
      this.move(report, 'new');
    } else if (payload.statusChange) {
      this.move(this.reports.get(payload.reportId), payload.statusChange);
    }
  }

  move(report, status) {
    const wasOpen = isOpen(report);
    report.status = status;
    const asset = this.records.get(report.assetId);
    const anyOpen = [...this.reports.values()].some(
      other => other.assetId === report.assetId && isOpen(other),
    );
    const locked =
      (asset.fields.underMaintenance && anyOpen) ||
      (!wasOpen && isOpen(report) && locks(report));
    if (locked !== asset.fields.underMaintenance) {
      asset.fields.underMaintenance = locked;
      asset.version += 1;
    }
  }
}
