import type { exportFr } from '../fr/export';

export const exportEn: typeof exportFr = {
  title: 'Export the logbook',
  previewTitle: 'Logbook',
  language: 'Document language',
  format: 'Format',
  formatHints: {
    pdf: 'For the inspector: the monthly grids, then every record.',
    csv: 'For Excel: one row per record.',
  },
  start: { pdf: 'Export PDF', csv: 'Export CSV' },
  syncing: 'Syncing the logbook…',
  preparing: 'Preparing the file…',
  downloading: 'Downloading: {{kilobyteCount, number}} kB received…',
  unsent: {
    title_one: '{{count}} record not sent',
    title_other: '{{count}} records not sent',
    message_one:
      'The server has not received it, or refused it, so the file for these dates would lack it.',
    message_other:
      'The server has not received them, or refused them, so the file for these dates would lack them.',
    review: 'View sync',
    confirm: 'Export anyway',
  },
  offline: {
    title: 'Exporting needs a connection',
    message: 'The inspection view shows the logbook without one.',
    action: 'Open the inspection view',
  },
  lastExport: {
    title: 'Last exported file',
    detail: '{{format}} from {{time}}',
    omitted_one: '{{count}} record missing',
    omitted_other: '{{count}} records missing',
  },
  rangeTooLong: 'Choose a range of ten years or less.',
  shareOrPrint: 'Share or print',
  shareFailed: 'The file could not be shared. Try again.',
  previewFailed: {
    title: 'No preview',
    message: 'Share the file to open it elsewhere, or create it again.',
  },
};
