import type { remindersFr } from '../fr/reminders';

export const remindersEn: typeof remindersFr = {
  title: 'Reminders',
  status: {
    on: 'On',
    muted: 'Muted on this phone',
    notAllowed: 'Notifications not allowed',
  },
  notification: {
    groupTitle: '{{itemCount}} things to do',
    line: '{{action}}: {{names}}',
    moreNames_one: '{{names}} and {{count}} other',
    moreNames_other: '{{names}} and {{count}} others',
    due: {
      reading: 'Temperature reading due',
      task: 'Cleaning due',
      maintenance: 'Maintenance due',
    },
    followUp: {
      reading: 'Temperature reading still due',
      task: 'Cleaning still due',
      maintenance: 'Maintenance still due',
    },
    recheck: 'Out-of-range temperature to recheck',
    notice: 'Maintenance planned for {{date}}',
  },
  permission: {
    title: 'Never miss a reading',
    message:
      'Frimas can tell you when a reading or a task is due, even with no network.',
    action: 'Turn on reminders',
  },
  denied: {
    title: 'Notifications are off',
    message: 'This phone will get no reminders.',
    action: 'Open phone settings',
  },
  muted: {
    message: 'Reminders are muted on this phone.',
    action: 'Unmute reminders',
  },
  exactAlarm: {
    title: 'Reminders may be late',
    message:
      'Without “Alarms & reminders” access, Android can delay them by up to an hour.',
    action: 'Allow access',
  },
  device: {
    title: 'This phone',
    mute: 'Mute reminders',
    muteDetail: 'For your time off. The team keeps its reminders.',
  },
  times: {
    title: 'Reminder times',
    readings: 'For the whole team. Readings follow each appliance’s frequency.',
    task: 'Cleaning tasks',
    taskHint: 'Unless the task is already done.',
    beforeClosing: 'An hour before closing',
    maintenance: 'Maintenance',
    maintenanceHint:
      'Three days before, then on the day. If the restaurant is closed, the reminder waits until it opens.',
  },
  email: {
    title: 'E-mails to owners',
    alert: 'Out-of-range reading',
    alertDetail: 'As soon as someone else logs one.',
    overdue: 'Overdue items',
    overdueDetail: 'At most once a day.',
  },
  saveFailed: 'This setting was not saved. Try again.',
};
