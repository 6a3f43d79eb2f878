@tailwind base;
@tailwind utilities;

/* The snapshot library finds the text baseline with an inline image, which the reset above makes a block. */
img {
  display: inline;
}
