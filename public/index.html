<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Setfolk</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f6f8fa;
      }
      #root {
        display: flex;
      }
      /* A covered screen or tab keeps its layout. Under the router's `display: none`, a virtualised
         list measures every row as 0 high, mounts them all and loses its scroll position. */
      #root [style*='display: none'][aria-hidden='true'],
      #root [style*='display: none']:has(> [aria-hidden='true']) {
        display: flex !important;
        visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
    <script src="/register-sw.js" defer></script>
  </head>
  <body>
    <noscript>Setfolk needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
