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
      button {
        position: fixed;
        top: 16px;
        right: 16px;
        padding: 12px 16px;
        border: 0;
        border-radius: 12px;
        background: #0f172a;
        color: #f8fafc;
        font: 600 14px sans-serif;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <iframe title="Lapwright"></iframe>
    <button title="Keeps the health store and the app’s storage (Alt+R)">Restart app</button>
    <script>
      const frame = document.querySelector('iframe');
      frame.src = `./${location.search}`;
      document.querySelector('button').onclick = () =>
        frame.contentWindow.postMessage('restartApp');
    </script>
  </body>
</html>
