<!doctype html>
<html lang="it">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Corsia</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/page.css" />
    <script defer src="%SCRIPT_URL%"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
