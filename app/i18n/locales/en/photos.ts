export const photos = {
  add: 'Add photos',
  addSubtitle: 'Seen by you and the people who follow this walk',
  source: {
    camera: {
      title: 'Take a photo',
      subtitle: 'Pinned to where you are now',
    },
    library: {
      title: 'Choose from library',
      subtitle: 'Each goes on the day it was taken',
    },
  },
  progress: 'Adding photo {{current}} of {{total}}',
  added_one: 'Photo added',
  added_other: '{{count}} photos added',
  notAdded_one: 'One photo could not be added',
  notAdded_other: '{{count}} photos could not be added',
  failure: {
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Allow it in your phone’s settings, or choose a photo from your library.',
    },
    cameraUnavailable: {
      title: 'The camera did not open',
      message: 'Try again, or choose a photo from your library.',
    },
    unreadableImage: {
      title: 'That photo could not be opened',
      message:
        'A photo cannot be read if it is damaged, or still in the cloud while you have no signal.',
    },
    storage: {
      title: 'Your phone is full',
      message:
        'Free some space on your phone, then try again. Everything you saved before is safe.',
    },
  },
  photoLabel: 'Photo, {{date}}',
  upload: {
    uploading: 'Uploading',
    waiting: 'Waiting for signal',
    failed: 'Not uploaded',
  },
  empty: {
    title: 'Keep what you saw',
    message: 'Your photos gather here day by day, even without signal.',
  },
  select: 'Select',
  deleteSelected: 'Delete ({{selectedCount}})',
  deletion: {
    title_one: 'Delete this photo?',
    title_other: 'Delete {{count}} photos?',
    message_one: 'It disappears for good from your journal, the map and your followers’ page.',
    message_other: 'They disappear for good from your journal, the map and your followers’ page.',
    confirm_one: 'Delete photo',
    confirm_other: 'Delete {{count}} photos',
    done_one: 'Photo deleted',
    done_other: '{{count}} photos deleted',
  },
  viewer: {
    position: '{{current}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    share: 'Share',
    notDownloaded: 'The full photo is not on this phone yet. It loads when you have signal.',
    onOtherPhone: 'This photo appears once your other phone has uploaded it.',
  },
  failedUploads_one: 'One photo could not be uploaded. It is still on this phone.',
  failedUploads_other: '{{count}} photos could not be uploaded. They are still on this phone.',
};
