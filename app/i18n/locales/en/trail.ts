export const trail = {
  subtitle: {
    default: 'Pilgrims on your way',
    visible: '{{route}} · you are visible',
    hidden: '{{route}} · you are hidden',
  },
  sections: {
    people: 'People',
    board: 'Board',
    messages: 'Messages',
  },
  guest: {
    title: 'Meet the pilgrims around you',
    message:
      'Sign in to see who is ahead, read tips from the trail and stay in touch with people you meet.',
  },
  intro: {
    title: 'Want other pilgrims to see you?',
    preview: 'You are hidden until you say so. This is all they would see:',
    position: {
      title: 'Never your exact position',
      message: 'Only the nearest village and your place on the route, rounded to 500 m.',
    },
    audience: {
      title: 'Only pilgrims on your route',
      message: 'You disappear 12 hours after your last step.',
    },
    control: {
      title: 'Hide whenever you like',
      message: 'You can still see others and use the board.',
    },
    decline: 'Stay hidden',
  },
  visibility: {
    show: 'Show me on the Trail',
    detail: 'Your name and position, rounded to 500 m',
    hidden: 'Other pilgrims cannot see you.',
    stale: 'Your position was last updated {{age}}. Others will see you again when you walk on.',
  },
  location: {
    noWalk: {
      title: 'The Trail starts with your walk',
      message: 'Start a walk to see the pilgrims and posts around you.',
    },
    customRoute: {
      title: 'A path of your own',
      message:
        'Your own routes are private, so they have no pilgrim list or board. Messages still work.',
    },
    noPosition: {
      title: 'Waiting for your position',
      message: 'Start today’s stage to see the pilgrims around you and to post on the board.',
    },
    farFromRoute: {
      title: 'You are away from the route',
      message:
        'Come within {{distance}} of the route to see pilgrims and use the board. Until then nobody can see you.',
    },
  },
  status: {
    offlineTitle: 'No signal here',
    offlineMessage: 'This will load as soon as you have signal again.',
    failedTitle: 'This could not be loaded',
    pausedMessage: 'Resume your walk to see who and what is around you.',
    offlineAge: 'No signal. Last updated {{age}}.',
    failedAge: 'Cannot refresh. Last updated {{age}}.',
  },
  people: {
    ahead: 'Ahead',
    behind: 'Behind',
    village: 'In next village',
    count_one: '{{count}} pilgrim',
    count_other: '{{count}} pilgrims',
    minimumCount: '{{minimum}}+ pilgrims',
    empty: {
      ahead: 'Nobody on the path up to {{distance}} ahead.',
      behind: 'Nobody on the path up to {{distance}} behind.',
      village: 'Nobody in {{village}} yet. It is {{distance}} ahead.',
      farVillage: 'The next stage end is {{village}}, {{distance}} ahead.',
      routeEnd: 'You have reached the end of the route.',
    },
    nobody: {
      title: 'A quiet stretch',
      message:
        'Nobody nearby is sharing their position right now. Pilgrims appear here as they do.',
    },
    showMore: 'Show more',
    connected: 'Connected',
  },
  strip: {
    you: 'You',
    summary:
      'Pilgrims along the route: {{ahead}} ahead, {{behind}} behind, {{village}} in the next village',
  },
  board: {
    title: 'Around you',
    range: 'Within {{distance}}',
    write: 'Write a post',
    older: 'Show older posts',
    empty: {
      title: 'Nothing on the board yet',
      message: 'An open café, a dry fountain, dinner plans? Tell the pilgrims around you.',
    },
  },
  post: {
    timeLeft: '{{duration}} left',
    own: 'Your post',
    options: 'Options for the post by {{name}}',
    sending: 'Posting',
    failed: 'Not posted',
    delete: 'Delete post',
    deleteTitle: 'Delete this post?',
    deleteMessage:
      'It disappears from the board and the map for everyone. Once published, it still counts towards your {{limit}} posts a day.',
    sheetTitle: 'From the board',
  },
  refusal: {
    rateLimited: 'You can post {{limit}} times in 24 hours. Try again later.',
    abusiveText: 'Please leave out offensive words.',
    notOnRoute: 'The walk that this post belongs to is no longer available.',
    outdated: 'You wrote this more than 48 hours ago. Write a new post if it still applies.',
  },
  composer: {
    title: 'New post',
    placeholder: 'What should other pilgrims know?',
    privacy:
      'Pilgrims within {{distance}} will see this for 48 hours, with your name and approximate position.',
    submit: 'Post to the board',
    sending: 'Your post is on its way to the board',
    queued: 'Saved. It will be posted when you have signal.',
  },
  rules: {
    title: 'Community rules',
    subtitle: 'Before your first post',
    kind: {
      title: 'Be kind',
      message: 'No insults, hate, threats or sexual content.',
    },
    privacy: {
      title: 'Keep others safe',
      message: 'Never share where someone sleeps, or their details.',
    },
    useful: {
      title: 'Keep it useful',
      message: 'No advertising or spam.',
    },
    enforcement:
      'We review every report. Posts that break these rules are removed, and their authors may be suspended.',
    accept: 'I agree',
  },
};
