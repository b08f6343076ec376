const { createColorVariables } = require('./constants/colors');

const lightVariables = createColorVariables('light');

// One class serves both schemes: `ColorSchemeScope` sets the variable that the class reads.
const colors = Object.fromEntries(
  Object.keys(lightVariables).map((variable) => [
    variable.slice('--'.length),
    `rgb(var(${variable}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/App.tsx`, `${__dirname}/{components,navigation,screens}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      borderRadius: {
        tag: '7px',
        control: '12px',
        field: '14px',
        button: '16px',
        card: '20px',
        panel: '24px',
        sheet: '28px',
      },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': lightVariables })],
};
