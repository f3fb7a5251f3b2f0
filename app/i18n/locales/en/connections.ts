export const connections = {
  connect: {
    title: 'Connect',
    subtitle: 'Keep in touch with a pilgrim you met',
    myCode: 'My QR',
    scan: 'Scan QR',
  },
  code: {
    label: 'Your QR code for connecting',
    countdown: 'Works once · {{time}} left',
    creating: 'Creating your code',
    instruction: 'Ask the other pilgrim to scan this code. You can then message each other.',
    offlineTitle: 'Your code needs signal',
    offlineMessage:
      'Both phones must be online to connect. Your code appears as soon as you have signal.',
    failedTitle: 'Your code could not be created',
  },
  scan: {
    instruction: 'Point the camera at the other pilgrim’s code. They will find it under My QR.',
    connecting: 'Connecting',
    again: 'Scan again',
  },
  camera: {
    undetermined: {
      title: 'Scan a pilgrim’s code',
      message: 'The camera only reads the code. No picture is saved.',
      action: 'Open camera',
    },
    denied: {
      title: 'The camera is turned off for Vieira',
      message: 'Allow it in Settings to scan a code, or let the other pilgrim scan yours.',
    },
    failed: {
      title: 'The camera did not start',
      message: 'Close other apps that use it, or let the other pilgrim scan your code.',
    },
  },
  refusal: {
    foreignCode: 'That is not a Vieira code. Ask them to open My QR.',
    selfScan: 'That is your own code. Scan the other pilgrim’s instead.',
    alreadyConnected: 'You two are already connected. Look under Messages.',
    tokenUsed: 'That code has already been used. Ask for a new one.',
    tokenExpired: 'That code has expired. Ask for a new one.',
    userUnavailable: 'You cannot connect with this pilgrim.',
    offline: 'No signal. Both phones must be online to connect.',
  },
  connected: {
    title: 'You and {{name}} are connected',
    message: 'You can now message each other, wherever the way takes you.',
    write: 'Say hello',
    another: 'Connect with someone else',
  },
  list: {
    empty: {
      title: 'Keep your Camino family close',
      message: 'Met someone on the way? Scan their QR code, or show yours, to message each other.',
    },
    ownMessage: 'You: {{text}}',
    noMessages: 'No messages yet',
    unread: 'New',
  },
  conversation: {
    offline: 'No signal. Messages will send later.',
    failed: 'New messages cannot be loaded right now.',
    since: 'Connected since {{date}}',
    empty: {
      title: 'Say hello to {{name}}',
      message: 'A simple “Buen Camino!” is a good start.',
    },
    ended: {
      title: 'This conversation has ended',
      message: 'You are no longer connected, so its messages are gone.',
    },
    earlier: 'Show earlier messages',
    yesterday: 'Yesterday',
  },
  message: {
    label: 'Message',
    send: 'Send',
    sending: 'Sending',
    failed: 'Not sent',
  },
  menu: {
    options: 'Options for {{name}}',
    message: 'Send a message',
    connect: 'Connect when you meet',
    connectDetail: 'Scan their QR code to message each other',
    disconnect: 'Disconnect',
    report: 'Report',
    block: 'Block',
  },
  disconnect: {
    title: 'Disconnect from {{name}}?',
    message:
      'Your conversation is deleted for both of you. To connect again, you will need to scan a new code.',
    done: 'Disconnected from {{name}}',
  },
  block: {
    title: 'Block {{name}}?',
    message:
      'You will not see each other or each other’s posts, and you cannot connect. Any conversation is deleted. They are not told.',
    hide: 'Also hide me from the Trail',
    hideDetail: 'Someone you block could still see you from another account.',
    done: '{{name}} is blocked',
  },
  report: {
    title: 'Report {{name}}',
    postEvidence: 'We will review this post. They are not told who reported it.',
    personEvidence:
      'We will review this with any recent messages between you. They are not told who reported them.',
    reasonLabel: 'Reason',
    reasons: {
      harassment: 'Harassment or threats',
      offensive: 'Offensive words or name',
      spam: 'Spam or advertising',
      safety: 'I feel unsafe',
      other: 'Something else',
    },
    emergency: 'If you are in danger, call 112 now.',
    details: 'Details (optional)',
    alsoBlock: 'Also block {{name}}',
    submit: 'Send report',
    done: 'Thank you. We will look into it.',
  },
  blocked: {
    title: 'Blocked people',
    explanation: 'You and these people cannot see each other, connect or exchange messages.',
    offline: 'No signal. Changes will be sent later.',
    since: 'Since {{date}}',
    pending: 'Not sent yet',
    empty: {
      title: 'Nobody is blocked',
      message:
        'If someone bothers you, block them from their name, their post or your conversation.',
    },
    unblock: 'Unblock',
    unblockTitle: 'Unblock {{name}}?',
    unblockMessage:
      'You will be able to see each other and each other’s posts again. To exchange messages, you will need to connect again.',
  },
};
