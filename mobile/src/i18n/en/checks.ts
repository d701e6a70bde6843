export const checks = {
  record: 'Record check',
  recent: 'Last checks',
  none: 'No checks yet',
  tracesPass: 'Isolations go past it to the next valves.',
  meaning: {
    ok: 'It turns freely and shuts tight.',
    stiff: 'It turns, but only with force.',
    seized: 'It does not turn.',
    passing: 'It lets water by when closed.',
    not_found: 'It is buried, or not where the map shows it.',
  },
  sheet: {
    title: 'Check of {{code}}',
    condition: 'What did you find?',
    turns: 'Turns counted (optional)',
    onRecord: 'On record: {{turns}}',
  },
  list: {
    title: 'Valve checks',
    order: 'Longest without a check or a turn first',
    withinYear: 'Checked or turned in the last year: {{done}} of {{total}}',
    checked: 'Last checked: {{age}}',
    turned: 'Last turned: {{age}}',
    never: 'No check or turn on record',
    empty: 'No valves in this zone',
    emptyHint: 'Choose another zone, or wait for the next sync.',
  },
};
