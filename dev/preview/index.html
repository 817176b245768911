<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Voice Do Diary</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel" aria-label="Development panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
