/* html2canvas finds the text baseline with a 1-pixel image, which Tailwind's reset makes a block. */
body > div > img[width="1"] {
  display: inline;
}
