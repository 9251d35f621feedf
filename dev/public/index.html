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
