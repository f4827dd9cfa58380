<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Lowtide</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        overflow: hidden;
        background: #faf7f2;
        -webkit-tap-highlight-color: transparent;
      }

      @media (prefers-color-scheme: dark) {
        body {
          background: #151a21;
        }
      }

      #root {
        position: relative;
        display: flex;
        overflow: clip;
      }

      /*
       * The web navigator hides a covered screen with display: none, which resets
       * its scroll offset and gives its rows no height. A phone keeps the layout.
       */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }

      /* A phone draws no focus outline around a text field. */
      input:focus,
      textarea:focus {
        outline: none;
      }

      /* A multiline field grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A browser scrolls a clipping view to reveal a focused field; a phone does not.
      addEventListener(
        "scroll",
        ({ target }) => {
          if (!(target instanceof Element)) return;
          if (getComputedStyle(target).overflow === "hidden")
            target.scroll(0, 0);
        },
        { capture: true },
      );
    </script>
  </body>
</html>
