<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Taktline is closed</title>
    <link rel="icon" href="/favicon.svg" />
  </head>
  <!-- Browser tests open this page to reach the phone's storage while the app is not running. -->
  <body></body>
</html>
