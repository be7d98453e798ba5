export const code = {
  title: 'Python',
  editCode: 'Edit code',
  editedBanner: 'Code edited – blocks no longer control this program',
  /** Screen reader labels, keyed by `LineMark`. */
  line: {
    none: 'Line {{lineNumber, number}}: {{code}}',
    active: 'Line {{lineNumber, number}}, running: {{code}}',
    error: 'Line {{lineNumber, number}}, has a problem: {{code}}',
  },
  editor: {
    inputLabel: 'Python code',
    uneditedBanner: 'The blocks control this program until you save a change here.',
    save: 'Save',
    saveResult: { saved: 'Code saved', 'too-large': 'Not saved. Make the code shorter first.' },
    byteCount: '{{byteCount, number}} of {{maxByteCount, number}} bytes',
    tooLarge_one: 'Too long to save. Remove {{count, number}} byte.',
    tooLarge_other: 'Too long to save. Remove {{count, number}} bytes.',
    repairBanner: 'Python can’t read some of these quotes, dashes or spaces.',
    repair: 'Fix them',
    repaired: 'Swapped for plain characters',
  },
  keys: {
    indent: 'Indent',
    outdent: 'Remove indent',
    insertSymbol: 'Type {{symbol}}',
    hideKeyboard: 'Hide keyboard',
  },
  reference: {
    title: 'Car functions',
    hint: 'Tap one to add it below the line you are on.',
    insert: 'Add {{statement}}',
  },
  revert: {
    action: 'Revert to blocks',
    title: 'Revert to blocks?',
    message: 'Your edits to the code will be deleted, and the blocks will control the program.',
    confirm: 'Delete my edits',
    cancel: 'Keep my code',
    done: 'The blocks control this program again',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'The changes since your last save will be lost.',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
} as const;
