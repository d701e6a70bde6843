export const alerts = {
  title: 'Alerts',
  bell_one: '{{count}} unread alert',
  bell_other: '{{count}} unread alerts',
  unread: 'Unread',
  markAll: 'Mark all read',
  view: 'View job',
  kind: {
    assigned: 'Assigned to you: {{label}}',
    news: 'Update: {{label}}',
    urgent: 'Urgent: {{label}}',
    hold: '{{label}} was opened during your isolation',
    heldWell: '{{label}} was started during your isolation',
    released: 'The isolation of {{label}} is ending. Keep clear of the pipe.',
  },
  empty: {
    title: 'No alerts',
    hint: 'News of your reports and isolations appears here.',
  },
};
