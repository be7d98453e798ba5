export const code = {
  /** Screen reader labels, keyed by `LineMark`. */
  line: {
    none: 'Line {{lineNumber}}: {{code}}',
    active: 'Line {{lineNumber}}, running: {{code}}',
    error: 'Line {{lineNumber}}, has a problem: {{code}}',
  },
} as const;
