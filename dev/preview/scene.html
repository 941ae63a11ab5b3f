<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <title>Tallyho scene</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./sceneMain.ts"></script>
  </body>
</html>
