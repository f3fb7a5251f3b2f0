export const offlineMaps = {
  title: 'Offline downloads',
  subtitle: 'Maps that work without signal',
  downloadMaps: 'Download maps',
  viewDownloads: 'View downloads',
  estimatedSize: 'About {{size}}',
  storage: 'On this phone · {{percent}}% of the map limit',
  empty: {
    title: 'Take the map with you',
    message:
      'Signal fades in the hills. Download your route on Wi-Fi and the map will be there when you need it.',
  },
  sheet: {
    wholeRoute: 'Whole route',
    section: 'A section',
    explanation:
      'Covers the way and 2 km on each side. Stages and hostels already work without signal.',
    from: 'From {{name}}',
    to: 'To {{name}}',
    fromTitle: 'Start of the section',
    toTitle: 'End of the section',
    download: 'Download',
    downloadLater: 'Download later',
    offline: 'No signal. The download can start when you are back on Wi-Fi.',
  },
  mobileData: {
    question: 'You are on mobile data, and maps are large. Download now anyway?',
    allow: 'Use mobile data',
    wait: 'Wait for Wi-Fi',
  },
  refusal: {
    alreadyRequested: 'These stages are already in your downloads.',
    tilePackLimit:
      'That is more map than one phone can keep. Choose a shorter section or delete another download.',
  },
  status: {
    queued: 'Queued',
    downloading: 'Downloading',
    ready: 'Ready',
    failed: 'Failed',
  },
  waitingFor: {
    signal: 'Waiting for signal',
    wifi: 'Waiting for Wi-Fi',
  },
  region: {
    progress: '{{percent}}% of about {{size}}',
    progressLabel: 'Download progress',
    failure: 'The download stopped. Check your signal and the free space on your phone.',
    unknownRoute: 'Your route',
  },
  deletion: {
    label: 'Delete map: {{name}}',
    title: 'Delete this map?',
    message:
      'You will need signal to see it again. Stages that are part of another download stay on your phone.',
    confirm: 'Delete map',
  },
  cancellation: {
    label: 'Stop download: {{name}}',
    title: 'Stop this download?',
    message: 'What it has downloaded so far will be removed from your phone.',
    confirm: 'Stop download',
  },
  outdated: {
    title: 'Route changed',
    message: 'You edited this route after the download, so parts of it may have no map.',
    action: 'Update maps',
  },
};
