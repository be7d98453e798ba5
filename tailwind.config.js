const colors = require('./lib/theme/colors.json');

// ThemeProvider assigns these CSS variables from the same file.
const themeColors = Object.fromEntries(
  Object.keys(colors.light).map((token) => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // React Native selects a weight through the family name, so `font-bold` is a family here.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...themeColors, ...colors.fixed },
    // On native, the preset's own `extend` would override a `mono` family declared outside it.
    extend: {
      fontFamily: {
        regular: 'Nunito_600SemiBold',
        bold: 'Nunito_700Bold',
        extrabold: 'Nunito_800ExtraBold',
        mono: 'IBMPlexMono_500Medium',
      },
    },
  },
};
