export const reminders = {
  channelName: 'Daily reminder',
  title_one: '1 garden task today',
  title_other: '{{count}} garden tasks today',
  taskLine: '{{title}} ({{bed}})',
  overdueLine: 'Overdue: {{task}}',
  moreTasks: 'and {{count}} more in Calendar',
  prompt: {
    title: 'Get a daily reminder?',
    message: 'One notification at {{time}} lists the day’s tasks, only on days that have any.',
    allow: 'Turn on reminders',
    decline: 'Not now',
  },
  banner: {
    title: 'Reminders are off',
    message: 'Your tasks stay here, but Sowlight cannot remind you until notifications are allowed.',
    openSettings: 'Open phone settings',
    failed: 'Open your phone’s settings and allow notifications for Sowlight.',
  },
} as const;
