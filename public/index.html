<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* Else a swipe to the right leaves the app. */
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A hold on the key must not scroll, zoom, select or open a menu. */
      [data-testid='key'] {
        touch-action: none;
        user-select: none;
        -webkit-touch-callout: none;
      }
      #announcements {
        position: fixed;
        top: 0;
        clip-path: inset(50%);
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <main id="root"></main>
    <div id="announcements" role="status"></div>
  </body>
</html>
