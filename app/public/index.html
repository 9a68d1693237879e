<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f7fa;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Two colours, so that the ring shows on white and on blue; inset, so that no card clips it. */
      [tabindex='0']:not(input, textarea):focus-visible {
        outline: 2px solid #111827;
        outline-offset: -2px;
        box-shadow: 0 0 0 2px #ffffff;
      }
    </style>
  </head>
  <body>
    <noscript>Trefoil needs JavaScript. Turn it on for this page and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
