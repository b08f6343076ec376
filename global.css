@tailwind base;
@tailwind components;
@tailwind utilities;

/* Korean wraps at word boundaries. iOS gets the same from AppText's lineBreakStrategyIOS. */
body {
  word-break: keep-all;
}
