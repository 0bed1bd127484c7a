@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  * {
    @apply border-rule;
  }

  body {
    @apply bg-page text-sm text-ink accent-accent antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-1 outline-accent;
  }
}
