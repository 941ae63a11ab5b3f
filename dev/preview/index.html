<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./phoneFrame.css" />
    <title>Tallyho</title>
  </head>
  <body>
    <div id="root"><p id="loading-hint">Loading Tallyho…</p></div>
    <p id="sound-hint" hidden>Click anywhere to let the browser play alerts.</p>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
