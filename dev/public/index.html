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
        display: flex;
      }

      /* A phone draws no focus outline around a text field. */
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
