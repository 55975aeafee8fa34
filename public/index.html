<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="description" content="Your farm’s loads, totals and bin balances, recorded by the grain cart." />
    <title>Cartload</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f5f6f1;
        color: #4d5b52;
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: 'Opening Cartload…';
        margin: auto;
        font:
          600 16px system-ui,
          sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0c120e;
          color: #b0bdb3;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Cartload needs JavaScript. Turn it on in your browser’s settings.</noscript>
    <div id="root"></div>
  </body>
</html>
