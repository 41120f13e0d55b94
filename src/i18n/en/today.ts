import type { todayFr } from '../fr/today';

export const todayEn: typeof todayFr = {
  title: 'Today',
  empty: {
    title: 'Add an appliance to start logging.',
    ownerMessage:
      'Fridge, freezer or steam table: Frimas will tell you when to take its temperature.',
    staffMessage: 'Ask the owner to add the kitchen’s appliances.',
  },
  progress_one: '{{count}} of {{totalCount}} done',
  progress_other: '{{count}} of {{totalCount}} done',
  allDone: 'All up to date',
  nothingExpected: 'Nothing scheduled',
  closed: 'Restaurant closed',
  closedUntil: 'Restaurant closed. Reopens {{time}}',
  status: {
    overdue: 'Overdue',
    due: 'Due',
    upcoming: 'Upcoming',
    done: 'Done',
  },
  reading: {
    first: 'First reading',
    dueAt: 'Due {{time}}',
    takenAt: 'Taken {{time}}',
    nextAt: 'Next {{time}}',
    neverDue: 'No hours of use scheduled',
  },
  alert: {
    summary: 'Out of range {{time}}',
    recheckAt: 'Recheck {{time}}',
    recheckNow: 'Recheck now',
    ownerNotInformed: 'The owner does not know yet: tell them directly.',
    teamNotInformed: 'Your team does not see this alert yet.',
  },
  time: {
    today: 'at {{time}}',
    yesterday: 'yesterday at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    otherDate: '{{date}} at {{time}}',
  },
};
