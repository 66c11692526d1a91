<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Agenda Legislativa</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #001514;
      }
      #root {
        display: flex;
        max-width: 720px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar a Agenda Legislativa.</noscript>
    <div id="root"></div>
  </body>
</html>
