<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#EDF1EB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E0E0E" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <title>Waidkreis</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #edf1eb;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #root:empty::after {
        content: "Waidkreis";
        margin: auto;
        font:
          600 32px system-ui,
          sans-serif;
        color: #717c72;
      }
      * {
        scrollbar-color: #8888 transparent;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e0e0e;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Waidkreis braucht JavaScript. Waidkreis needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
