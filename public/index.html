<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#13203A" />
    <title>Lotwire</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #13203a url('/favicon.svg') center / 96px no-repeat;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Lotwire needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
