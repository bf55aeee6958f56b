export const csv = {
  rejections: {
    tooLarge: 'This file is over the {{maxMegabytes}} MB limit. Split it into smaller files.',
    tooManyRows:
      'This file is over the limit of {{maxRowCount}} rows. Split it into smaller files.',
    workbook: 'This is a workbook, not a CSV file. Save it as CSV UTF-8 and choose that file.',
    notUtf8: "This file isn't UTF-8 text. Save it as CSV UTF-8 and choose that file.",
    empty: 'This file is empty. Save it as CSV UTF-8 again and choose the new file.',
    noNames: 'There are no item names in this file. Put them in a column headed “Name”.',
    noRows: 'This file has headings but no items. Add a row for each item under them.',
    unclosedQuote:
      "Row {{rowNumber}} has a quotation mark that doesn't close its cell. Fix it, or save the file as CSV UTF-8 again.",
    unreadable: "This file couldn't be opened. Save a copy on this phone and choose that.",
  },
} as const;
