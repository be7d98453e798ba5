export const code = {
  /** Screen reader labels, keyed by `LineMark`. */
  line: {
    none: 'Line {{lineNumber, number}}: {{code}}',
    active: 'Line {{lineNumber, number}}, running: {{code}}',
    error: 'Line {{lineNumber, number}}, has a problem: {{code}}',
  },
} as const;
