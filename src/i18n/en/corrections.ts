import type { correctionsFr } from '../fr/corrections';

export const correctionsEn: typeof correctionsFr = {
  title: 'Correction',
  amend: 'Amend',
  void: 'Void the record',
  restore: 'Restore the record',
  unchanged: 'No change to save',
  completionHint: 'If the task was not done, void the record instead.',
  saved: { edit: 'Edit saved', amendment: 'Amendment saved' },
  voided: { edit: 'Record deleted', amendment: 'Record voided' },
  deletion: {
    title: 'Delete this record?',
    message:
      'It is under 15 minutes old, so it will disappear from History and exports.',
  },
  reason: {
    amendment: {
      title: 'Reason for amending',
      message:
        'The original record stays in the logbook. Your amendment is added under it, with your name and the reason.',
      confirm: 'Save the amendment',
    },
    void: {
      title: 'Reason for voiding',
      message:
        'The record stays visible in the logbook, struck through, with your name and the reason. It no longer counts.',
      confirm: 'Confirm voiding',
    },
    suggestions: {
      typo: 'Typing error',
      omission: 'Information left out',
      mistake: 'Logged by mistake',
      duplicate: 'Logged twice',
    },
  },
};
