/** A first sync finds the open work by these, without reading the history around it. */
export function openWorkSchema(): string[] {
  return [
    `create index open_reports on reports (seq, id)
      where status in ('new', 'assigned', 'in_progress')`,
    'create index updates_by_report on "reportUpdates" ("reportId")',
    `create index commands_to_verify on commands (seq)
      where recent = 1 and "rejectDetail" = 'under_maintenance'`,
  ];
}
