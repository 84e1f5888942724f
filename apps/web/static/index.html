<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Turnout</title>
    <meta name="description" content="Find, host and join runs, games and gatherings near you." />
    <meta name="color-scheme" content="light dark" />
    <!-- These colours repeat `background` in ui/theme/tokens.ts, because they apply before any script runs. -->
    <meta name="theme-color" content="#F5F7F6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1412" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/favicon.png" type="image/png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f7f6;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1412;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turnout needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
