export const queue = {
  title: 'Sync Queue',
  lastSync: 'Last sync: {{age}}',
  syncNow: 'Sync now',
  viewAsset: 'View asset',
  retryAll: 'Retry all',
  editAndResend: 'Edit and resend',
  failing:
    'Syncing fails, so the map may be out of date. The app keeps trying, and your actions are kept. If this lasts, tell system administration.',
  storageFault:
    'This device cannot store changes, so the map may be out of date. Free some space.',
  banner: {
    offline: 'Offline',
    online: 'Online',
    syncing: 'Syncing',
    synced: 'All synced',
    failing: 'Syncing fails',
    upgrade_app: 'Upgrade the app',
    upgrade_server: 'The server needs an upgrade',
    firstSync: 'Syncing the network: {{percent}}%',
    refill: 'Loading older records: {{percent}}%',
    queued_one: '{{count}} queued',
    queued_other: '{{count}} queued',
    errors_one: '{{count}} sync error',
    errors_other: '{{count}} sync errors',
  },
  empty: {
    title: 'Nothing waiting',
    hint: 'What you do without a connection waits here, and is sent by itself.',
  },
  others_one:
    '{{count}} action by another user is kept on this device until they sign in.',
  others_other:
    '{{count}} actions by other users are kept on this device until they sign in.',
  item: {
    command: {
      open: 'Open {{code}}',
      close: 'Close {{code}}',
      start: 'Start {{code}}',
      stop: 'Stop {{code}}',
    },
    check: 'Check of {{code}}',
    report: 'New report on {{code}}',
    update: {
      text: 'Update a report on {{code}}',
      new: 'Mark a report on {{code}} as new',
      assigned: 'Assign a report on {{code}}',
      in_progress: 'Start work on a report on {{code}}',
      resolved: 'Resolve a report on {{code}}',
      closed: 'Close a report on {{code}}',
    },
    asset: {
      create: 'Add {{code}}',
      change: 'Edit {{code}}',
      retire: 'Retire {{code}}',
    },
    waterLine: {
      create: 'Add line {{code}}',
      change: 'Edit line {{code}}',
      retire: 'Retire line {{code}}',
    },
  },
  change: {
    zone: 'Zone: {{zone}}',
    points: 'Points: {{points}}',
    diameter: '{{diameter}} mm',
  },
  error: {
    timeout: 'The server did not answer in time.',
    server: 'The server had a problem.',
    newer_server:
      'The server needs an upgrade to take this. It is kept, and sent by itself then.',
    subject:
      'The server was restored from a backup, and lacks what this is about. It waits up to 7 days for a colleague’s device to bring that back.',
    too_large: 'It is too large for the server.',
  },
  why: {
    offline: 'Waiting for a connection.',
    sending: 'On its way to the server.',
    heldBack: 'Waiting behind an earlier action on {{code}}.',
    backingOff: '{{cause}} Attempt {{next}} of {{attempts}} is at {{time}}.',
    failed: '{{cause}} Stopped after {{attempts}} attempts.',
    refused: 'Not permitted: {{cause}}.',
    refusedUnexplained:
      'The server refused this, for a reason that this app does not know.',
    resending: 'The server lost this in a restore, so it is being sent again.',
    superseded: 'Superseded: someone else changed it later.',
    supersededBy: 'Superseded: {{person}} changed it on {{time}}.',
  },
  rejected: {
    single: 'Rejected: {{action}}',
    several: '{{total}} of your actions were rejected',
    checkAsset: 'The equipment may not be as you left it, or as the map shows.',
    review: 'Review',
  },
  discard: {
    title: 'Discard this action?',
    message: '“{{action}}” and its text will be removed from this device.',
  },
};
