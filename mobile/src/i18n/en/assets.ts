export const assets = {
  title: 'Asset',
  missing: 'Asset not found',
  closePanel: 'Hide details',
  showOnMap: 'Show on map',
  noStatusChange: 'No change recorded yet',
  retired: 'It keeps its history, and takes no commands, edits or new reports.',
  comma: ', ',
  millimetres: '{{value}} mm',
  otherColumns: 'From the imported file',
  notSent: {
    title: 'Your change has not reached the server',
    message: 'Other crews cannot see it yet.',
    overtaken:
      'You recorded “{{action}}” on {{time}}. The status above is a colleague’s later change.',
    openQueue: 'Open Sync Queue',
  },
  lock: {
    forInspectors:
      'You cannot operate it until these reports are resolved. Ask a supervisor.',
    forOthers: 'It is locked for inspectors until these reports are resolved.',
  },
  verify: {
    title: 'Verify on site',
    message:
      '{{person}} recorded “{{action}}” on {{time}}. The maintenance lock refused it, but it may have been done all the same.',
    confirm: 'Confirm status',
    whoCan: 'Who can confirm the status:',
    found: 'Status found on site',
    choose: 'Choose the status that was found',
  },
  confirm: {
    open: 'Open {{code}}?',
    close: 'Close {{code}}?',
    start: 'Start {{code}}?',
    stop: 'Stop {{code}}?',
    recordOnly:
      'This records what you did on site. It does not move any equipment.',
    reason: 'Note: who agreed, or why',
    note: 'Note (optional)',
  },
  already: {
    hint: 'That is the status on record. If the map was wrong, record what you did.',
    open: 'I found it closed and opened it',
    close: 'I found it open and closed it',
    start: 'I found it stopped and started it',
    stop: 'I found it running and stopped it',
  },
  duplicate: { badge: 'Duplicate', remark: '{{person}} recorded the same.' },
  whoCan: {
    title: 'Who can:',
    noOne: 'No active account is allowed to. Contact system administration.',
    more: 'and {{number}} more',
  },
  openReports: 'Open reports',
  noOpenReports: 'No open reports',
  moreReports: 'The others are under Reports.',
  details: {
    title: 'Details',
    kindLabel: 'Kind on file',
    zone: 'Zone',
    position: 'Position',
    lastChange: 'Last change',
  },
  commands: 'Recent commands',
  noCommands: 'No commands yet',
};
