export const robot = {
  unnamed: 'Trundle robot',
} as const;
