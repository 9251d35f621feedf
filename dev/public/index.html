<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Onionskin</title>
    <link rel="icon" href="data:,">
    <style>
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
      }

      body {
        overflow: hidden;
      }

      /*
       * A covered stack screen keeps its layout, as on a phone. Under the navigator's inline
       * `display: none`, every FlashList row would measure zero, and all of them would mount.
       */
      [aria-hidden="true"][style*="display: none"] {
        /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style */
        display: flex !important;
        visibility: hidden;
      }

      /* In a desktop window, the app is as large as a phone. */
      @media (min-width: 600px) and (pointer: fine) {
        html {
          align-items: center;
          justify-content: center;
          background-image: linear-gradient(#6b6b70, #6b6b70);
        }

        body {
          width: 390px;
          max-height: 844px;
        }

        #root {
          border-radius: 20px;
          overflow: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
