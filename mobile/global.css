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
