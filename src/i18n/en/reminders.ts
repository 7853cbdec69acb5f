export const reminders = {
  channelName: 'Daily reminder',
  title_one: '1 garden task today',
  title_other: '{{count}} garden tasks today',
  taskLine: '{{title}} ({{bed}})',
  overdueLine: 'Overdue: {{task}}',
  moreTasks: 'and {{count}} more in Calendar',
} as const;
