<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <script>
      // A desktop window shows the app inside a phone-sized frame.
      if (innerWidth > 480) location.replace(`phone.html${location.search}`);
    </script>
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        src: url('fonts/inter.woff2') format('woff2');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Inter stands in for the phone's system font. Icons name their font in a style attribute. */
      body :not([style*='MaterialDesignIcons']) {
        font-family: Inter, sans-serif !important;
      }
      input {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
