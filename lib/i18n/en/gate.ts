export const gate = {
  title: 'Ask a grown-up',
  prompt: 'Grown-ups, answer this to carry on.',
  wrongAnswer: 'Not quite. Here is a new one.',
  question: '{{multiplicand, number}} × {{multiplier, number}} =',
  spokenQuestion: 'What is {{multiplicand, number}} times {{multiplier, number}}?',
  answer: 'Your answer: {{answer}}',
  noAnswer: 'No answer yet',
  deleteDigit: 'Delete last digit',
  submit: 'OK',
} as const;
