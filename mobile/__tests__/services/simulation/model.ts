import assert from 'node:assert';
import { isLater, momentOf } from './timeOrder';

const WEEK_MS = 7 * 24 * 3_600_000;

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
  const changes = {
    command: { status: statusAfter[payload.action] },
    check: { condition: payload.condition },
    assetEdit: payload.changes,
  }[kind];
  return changes && { id: payload.assetId ?? payload.targetId, changes };
}

function lostAtOf({ lostAt, payload }, { restoredAt }) {
  return (
    lostAt ??
    ((payload.issuedAt ?? payload.createdAt) < restoredAt && restoredAt)
  );
}

/**
 * What the server should hold, worked out from the items in their order of
 * arrival. It shares no code with the product. It predicts the verdict on each
 * command, check, edit and new report; for other items it follows the server's.
 */
export class Model {
  /** Assets and lines: their fields, their version and every write accepted. */
  records = new Map();
  reports = new Map();
  /** By item id, in order of arrival. */
  judged = new Map();

  copy() {
    return Object.assign(new Model(), structuredClone(this));
  }

  create(id, fields) {
    const defaults = fields.type ? { underMaintenance: false } : {};
    this.records.set(id, {
      fields: { retired: false, ...defaults, ...fields },
      version: 1,
      writes: [],
    });
  }

  receive(item, result, sender) {
    const verdict =
      result.waitsFor ?? result.detail ?? result.reason ?? result.status;
    const first = this.judged.get(item.id);
    const expected = first?.verdict ?? this.predict(item, sender) ?? verdict;
    assert.equal(
      verdict,
      expected,
      `verdict on ${JSON.stringify(item)} is ${verdict}, not ${expected}`,
    );
    if (!first && !result.waitsFor) {
      this.judged.set(item.id, { verdict, userId: sender.user.id });
      const keepsTheRest =
        verdict === 'superseded' &&
        item.kind === 'assetEdit' &&
        lostAtOf(item, sender) &&
        Object.keys(item.payload.changes).some(
          field => !this.isOvertaken(item, field, sender),
        );
      if (verdict === 'accepted' || keepsTheRest) {
        this.apply(item, sender);
      }
    }
  }

  predict(item, sender) {
    const { kind, payload } = item;
    const mayReturn =
      sender.receivedAt - Date.parse(lostAtOf(item, sender)) < WEEK_MS;
    const missing = mayReturn ? 'subject' : 'not_found';
    if (kind === 'reportUpdate') {
      return this.reports.has(payload.reportId) ? undefined : missing;
    }
    if (kind !== 'report' && !writeOf(item)) {
      return undefined;
    }
    const { role, zoneIds } = sender.user;
    const creates = kind === 'assetEdit' && payload.baseVersion === 0;
    const record = this.records.get(
      payload.assetId ?? payload.lineId ?? payload.targetId,
    );
    const fields = creates ? payload.changes : record?.fields;
    if (!fields || fields.retired) {
      return fields ? 'retired' : missing;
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
    const conflicts = ([field, value]) => value !== fields[field] || commands;
    const isSuperseded =
      payload.baseVersion > 0 &&
      Object.entries(writeOf(item).changes)
        .filter(conflicts)
        .some(([field]) => this.isOvertaken(item, field, sender));
    return isSuperseded ? 'superseded' : 'accepted';
  }

  isOvertaken(item, field, sender) {
    const { writes } = this.records.get(writeOf(item).id);
    const standing = writes.findLast(write => field in write.changes);
    const seenVersion = lostAtOf(item, sender) ? 0 : item.payload.baseVersion;
    const isUnseen =
      standing?.origin !== sender.origin && standing?.version > seenVersion;
    return (
      standing &&
      (isUnseen || item.kind === 'check') &&
      isLater(standing.moment, momentOf(item, sender), sender)
    );
  }

  apply(item, sender) {
    const { id, kind, payload } = item;
    const write = writeOf(item);
    if (kind === 'assetEdit' && payload.baseVersion === 0) {
      this.create(write.id, write.changes);
    } else if (write) {
      this.revise(item, write, sender);
    } else if (kind === 'report') {
      const report = { ...payload, status: 'resolved' };
      this.reports.set(id, report);
      this.move(report, 'new');
    } else if (payload.statusChange) {
      this.checkUndoesNothingNewer(item, sender);
      this.move(this.reports.get(payload.reportId), payload.statusChange);
    }
  }

  revise(item, write, sender) {
    const record = this.records.get(write.id);
    const changes = Object.fromEntries(
      Object.entries(write.changes).filter(
        ([field]) => !this.isOvertaken(item, field, sender),
      ),
    );
    if (item.kind !== 'check' || changes.condition) {
      Object.assign(record.fields, changes);
      record.writes.push({
        changes,
        version: ++record.version,
        origin: sender.origin,
        moment: momentOf(item, sender),
      });
    }
  }

  checkUndoesNothingNewer({ id, payload }, { clocksAreRight }) {
    const report = this.reports.get(payload.reportId);
    const closesResolved =
      report.status === 'resolved' && payload.statusChange === 'closed';
    assert.ok(
      !clocksAreRight ||
        closesResolved ||
        !(payload.createdAt < report.movedAt),
      `${id} undid a newer change of status`,
    );
    report.movedAt = payload.createdAt;
  }

  move(report, status) {
    const wasOpen = isOpen(report);
    report.status = status;
    const asset = this.records.get(report.assetId);
    const anyOpen = [...this.reports.values()].some(
      other => other.assetId === report.assetId && isOpen(other),
    );
    const locked =
      (asset?.fields.underMaintenance && anyOpen) ||
      (!wasOpen && isOpen(report) && locks(report));
    if (asset && locked !== asset.fields.underMaintenance) {
      asset.fields.underMaintenance = locked;
      asset.version += 1;
    }
  }
}
