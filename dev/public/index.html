<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Overfence</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      /* As on a phone, a multiline input grows with its text and scroll bars take no space. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
      /* As on a phone, a word that is wider than its row breaks. */
      body [dir="auto"] {
        overflow-wrap: anywhere;
      }
      /* Tailwind's browser reset would override the `placeholderTextColor` prop. */
      ::placeholder {
        color: var(--placeholderTextColor) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
