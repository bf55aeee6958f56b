export const settings = {
  tagline: 'Everything stays on this phone',
  preferences: 'Preferences',
  yourData: 'Your data',
  currency: 'Currency',
  currencyDetail: '{{currency}} (symbol only, no conversion)',
  searchCurrencies: 'Search currencies',
  appearance: 'Appearance',
  appearances: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  haptics: 'Haptics',
  exportCsv: 'Export as CSV',
  exportCsvDetail: 'Opens in any spreadsheet',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    "This removes {{items}}, {{wears}} and {{outfits}} from this phone. It can't be undone.",
  deleteAllUncountedMessage:
    "This removes every item, wear and outfit from this phone. It can't be undone.",
  deleteAllWord: 'DELETE',
  deleteAllConfirm: 'Delete all',
  deleting: 'Deleting…',
  about: 'About and privacy',
  version: 'Version {{version}}',
  aboutTagline: 'What your clothes give back, one wear at a time.',
  privacyTitle: 'Your privacy',
  privacyOnDeviceTitle: 'All data stays on this device',
  privacyOnDevice:
    'Wearworth never sends it anywhere. There is no account, no tracking and no advertising.',
  privacyCopiesTitle: 'You decide when a copy leaves',
  privacyCopies:
    'A copy leaves only when you share or export it, or when you back up or transfer your phone.',
  credits:
    'Set in Inter (SIL Open Font License). Icons by Ionicons (MIT). Currency names from Unicode CLDR.',
} as const;
