<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Plumbline</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-direction: column;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
      }
      aside {
        background: #000;
        color: #fff;
        font:
          14px system-ui,
          sans-serif;
      }
      aside label {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 4px;
        padding: 6px;
        cursor: pointer;
      }
      main {
        position: relative;
        display: flex;
        flex: 1;
        min-height: 0;
      }
    </style>
  </head>
  <body>
    <aside>
      <label
        ><input id="demo" type="checkbox" /> No webcam? Use the demo practitioner</label
      >
    </aside>
    <main></main>
    <script src="/app.js"></script>
  </body>
</html>
