@import 'tailwindcss';
@import 'uniwind';
@import '@tidyjar/tokens';
