export const home = {
  defaultName: 'Program {{number}}',
  couldNotSave: 'Could not save',
  programLimit: 'Trundle can keep 500 programs. Delete one to make room.',
  nameError: {
    empty: 'Type a name for your program.',
    'too-long': 'That name is too long. Use 40 letters or fewer.',
  },
} as const;
