<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evenlark</title>
    <link rel="icon" href="../../src/assets/appIcon.svg" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
