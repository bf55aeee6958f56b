export const recovery = {
  damaged: {
    title: "Your wardrobe file can't be read",
    body: 'It looks damaged, so it has been left exactly as it is. If you restore a backup, the damaged file is kept under another name.',
  },
  newerSchema: {
    title: 'Update Wearworth to continue',
    body: 'Your wardrobe was saved by a newer version of the app. It is safe, and will open once you update.',
  },
  unavailable: {
    title: "Couldn't open your wardrobe",
    body: 'Nothing has been changed. Check that your phone has some free space, then try again.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Everything you saved is safe. Give it another try.',
  },
  startEmpty: 'Start without a backup',
  startEmptyTitle: 'Start with an empty wardrobe?',
  startEmptyMessage: 'The damaged file stays on this phone under another name.',
  startEmptyConfirm: 'Start empty',
} as const;
