export const reports = {
  title: 'Reports',
  newReport: 'New report',
  unassigned: 'Unassigned',
  assignedTo: 'Assigned to {{person}}',
  tabs: { open: 'Open', mine: 'Mine', done: 'Resolved/Closed' },
  empty: {
    title: 'No reports',
    open: 'Nothing is waiting for repair. File a report when you find a fault.',
    mine: 'Reports that you file or are assigned appear here.',
    done: 'Reports appear here once they are resolved or closed.',
  },
  form: {
    asset: 'Asset',
    search: 'Search by code or name',
    chooseAsset: 'Choose the valve or well',
    changeAsset: 'Change',
    title: 'Title',
    titleHint: '{{titleMin}} to {{titleMax}} characters',
    description: 'Description (optional)',
    priority: 'Priority',
    locksYou: {
      title: 'This will lock the asset for you',
      message:
        'You cannot operate it until a supervisor resolves the report. If you have turned it, record that first.',
    },
    locksInspectors: {
      title: 'This will put the asset under maintenance',
      message: 'Inspectors cannot operate it until the report is resolved.',
    },
    submit: 'File report',
    filed: 'Report filed',
  },
  detail: {
    title: 'Report',
    missing: 'Report not found',
    assignee: 'Assignee',
    timeline: 'Timeline',
    filed: 'Filed',
    update: 'Update',
    addUpdate: 'Add update',
    note: 'Note (optional)',
  },
  steps: {
    assign: 'Assign',
    reassign: 'Reassign',
    reopenAndAssign: 'Reopen and assign',
    start: 'Start work',
    reopen: 'Reopen',
    resolve: 'Resolve',
    close: 'Close report',
  },
  effects: {
    unlocks:
      'This is the asset’s last open report, so its lock will be lifted.',
    locks: 'The asset will be under maintenance again.',
    final: 'A closed report cannot be reopened.',
  },
};
