export const home = {
  myPrograms: 'My programs',
  newProgram: 'New program',
  printCards: 'Print the cards',
  cardLibrary: 'Card Library',
  settings: 'Settings',
  defaultName: 'Program {{number, number}}',
  couldNotSave: 'Could not save',
  programLimit: 'Trundle can keep 500 programs. Delete one to make room.',
  empty: {
    title: 'No programs yet – scan your first card',
    message: 'Each card is one step. Line them up and your robot follows them.',
  },
  loadFailed: {
    title: 'Your programs did not load',
    message: 'Nothing was deleted. Try again, or close Trundle and open it again.',
  },
  editedCode: 'Python code',
  details: '{{content}} · {{lastEdited}}',
  /** The no-break spaces keep a number on the line of its unit. */
  lastEdited: {
    justNow: 'Just now',
    minutesAgo_one: '{{count}}\u00A0minute ago',
    minutesAgo_other: '{{count}}\u00A0minutes ago',
    hoursAgo_one: '{{count}}\u00A0hour ago',
    hoursAgo_other: '{{count}}\u00A0hours ago',
    yesterday: 'Yesterday',
  },
  options: 'Options for {{name}}',
  rename: 'Rename',
  nameLabel: 'Program name',
  saveName: 'Save name',
  nameError: {
    empty: 'Type a name for your program.',
    'too-long': 'That name is too long. Use 40 letters or fewer.',
  },
  duplicate: 'Make a copy',
  duplicated: 'Copied as “{{name}}”',
  delete: 'Delete',
  deleted: '“{{name}}” deleted',
  unreadable: {
    name: 'Unknown program',
    status: 'Will not open',
    message:
      'Trundle cannot read this program, so it has left it as it is. If you delete it, you cannot get it back.',
    delete: 'Delete for good',
  },
} as const;
