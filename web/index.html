<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Saidso</title>
    <meta
      name="description"
      content="Your phone calls, recorded and transcribed." />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <main id="root"><noscript>Saidso needs JavaScript.</noscript></main>
  </body>
</html>
