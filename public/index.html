<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #0f131c; -webkit-font-smoothing: antialiased; }
      #root { display: flex; }
      * { scrollbar-width: thin; scrollbar-color: #ffffff33 transparent; }
    </style>
  </head>
  <body>
    <noscript>Включите JavaScript, чтобы открыть Карету. Enable JavaScript to open Kareta.</noscript>
    <div id="root"></div>
  </body>
</html>
