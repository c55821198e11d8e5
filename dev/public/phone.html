<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Lapwright</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #cbd5e1;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 24px;
      }
    </style>
  </head>
  <body>
    <iframe title="Lapwright"></iframe>
    <script>
      document.querySelector('iframe').src = `./${location.search}`;
    </script>
  </body>
</html>
