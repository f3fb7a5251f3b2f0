export const en = {
  formatTitle: (name: string) => `Follow ${name} on Vieira`,
  formatPushTitle: (name: string) => `Encouragement from ${name}`,
  formatUpdated: (age: string) => `updated ${age}`,
  privacyNote: 'This link is just for you. Please keep it private.',
  notices: {
    preview: {
      title: 'Follow a walk on Vieira',
      description:
        'Open this private link in your browser to follow the walk and send encouragement.',
    },
    invalidLink: {
      title: 'This link is no longer valid',
      description:
        'Check that you opened the whole link, or ask the person who sent it for a new one.',
    },
    failure: {
      title: 'We cannot show this page right now',
      description:
        'The problem is on our side and says nothing about the walk. Please try again in a few minutes.',
    },
  },
  statuses: {
    notStarted: {
      label: 'Not started yet',
      formatHeadline: (name: string, village: string) => `${name} will set off from ${village}`,
    },
    walking: {
      label: 'Walking',
      formatHeadline: (name: string, village: string) => `${name} is walking near ${village}`,
    },
    paused: {
      label: 'Paused',
      formatHeadline: (name: string, village: string) =>
        `${name} is taking a break near ${village}`,
    },
    arrived: {
      label: 'Arrived for the night',
      formatHeadline: (name: string, village: string) => `${name} is in ${village}`,
    },
    noNews: {
      label: 'Waiting for news',
      formatHeadline: (name: string, village: string) => `${name} was last near ${village}`,
    },
    finished: {
      label: 'Walk finished',
      formatHeadline: (name: string, village: string) => `${name} made it to ${village}`,
    },
  },
  noNews: {
    formatSince: (time: string) => `No news since ${time} (local time).`,
    note: 'That is common: long stretches have no signal, and many pilgrims switch their phone off to save battery.',
  },
  offRoute: {
    formatHeadline: (name: string) => `${name} is walking off the main route`,
    formatNote: (village: string) => `The map shows the last point on the route, near ${village}.`,
  },
  totals: {
    walked: 'Walked',
    remaining: 'To go',
    climbed: 'Climbed',
    day: 'Day',
    days: 'Days',
    progress: 'Progress along the route',
  },
  map: {
    formatDescription: (start: string, end: string) => `Map of the walk from ${start} to ${end}`,
    detail: 'Zoom in',
    overview: 'Whole walk',
    improve: 'Improve this map',
  },
  form: {
    formatTitle: (name: string) => `Send ${name} a few words`,
    name: 'Your name',
    message: 'Your message',
    send: 'Send encouragement',
    required: 'Please fill this in.',
    formatTooLong: (count: number) => `Please use at most ${count} characters.`,
    sent: 'Message sent. It arrives as soon as their phone has signal.',
    walkFinished:
      'Walk finished, so new messages can no longer be sent. The days and photos are still here for you.',
    rateLimited:
      'Not sent: this link has reached its messages for one day. Please try again tomorrow.',
    notSent: 'Your message could not be sent. Check your connection and try again.',
  },
  timeline: {
    title: 'Day by day',
    formatDay: (dayNumber: number) => `Day ${dayNumber}`,
    formatFromTo: (start: string, end: string) => `${start} to ${end}`,
    formatSoFar: (distance: string) => `${distance} so far`,
    beforeStart: 'Before the start',
    openStage: 'On the way',
    overnightStop: 'Overnight stop',
    places: 'Places',
    earlier: 'Earlier days',
    latest: 'Back to the latest days',
    empty: 'Each day’s stage, overnight stop and photos will appear here.',
    emptyFinished: 'No stages were recorded on this walk.',
  },
  photos: {
    title: 'Photos',
    formatDescription: (date: string) => `Photo from ${date}`,
    formatShowAll: (count: number) => `All ${count} photos`,
    more: 'More photos',
    empty: 'There are no photos from this day.',
    back: 'Back to the walk',
    close: 'Close',
    previous: 'Previous photo',
    next: 'Next photo',
  },
};

export type FollowerStrings = typeof en;
