<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" crossorigin="use-credentials" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body {
        height: 100%;
        /* Pulling down would reload the page, and end the briefing. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        /* Screens allow for the top and bottom. An iPhone also turns a web app on its side. */
        margin: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
    </style>
  </head>
  <body>
    <noscript>Portfolio Podcast needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
