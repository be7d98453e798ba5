export const gate = {
  title: 'Ask a grown-up',
  prompt: 'Grown-ups, answer this to carry on.',
  wrongAnswer: 'Not quite. Here is a new one.',
  question: '{{multiplicand}} × {{multiplier}} =',
  spokenQuestion: 'What is {{multiplicand}} times {{multiplier}}?',
  answer: 'Your answer: {{answer}}',
  noAnswer: 'No answer yet',
  deleteDigit: 'Delete last digit',
  submit: 'OK',
} as const;
