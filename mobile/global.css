@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  background-color: theme('colors.night');
}

/* With Tailwind's block images, html2canvas measures text baselines wrongly. */
img {
  display: inline-block;
}

/* Tailwind's default placeholder colour has a contrast under 4.5. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}
