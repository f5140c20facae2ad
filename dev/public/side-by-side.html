<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beckon: TV and phone</title>
    <style>
      body {
        box-sizing: border-box;
        display: flex;
        align-items: center;
        gap: 32px;
        height: 100vh;
        margin: 0;
        padding: 24px 32px;
        background: #2a2a2e;
        color: #d6d6db;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      main {
        flex: 1;
        min-width: 0;
      }
      iframe {
        display: block;
        border: 0;
        background: #000;
        box-shadow: 0 0 0 6px #0b0b0c;
      }
      #tv {
        width: 100%;
        min-width: 960px;
        max-height: 80vh;
        aspect-ratio: 16 / 9;
        border-radius: 4px;
      }
      #phone {
        flex: none;
        width: 390px;
        height: min(844px, 100%);
        border-radius: 24px;
      }
      p {
        margin: 20px 0 0;
        text-align: center;
      }
      b {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <main>
      <iframe id="tv" title="TV" allow="autoplay; screen-wake-lock"></iframe>
      <p>
        Press <b>Call next</b> on the phone. Click the TV to use the keyboard as its remote: <b>arrows</b> move,
        <b>Enter</b> is OK, <b>Esc</b> is Back, <b>M</b> is Menu.
      </p>
    </main>
    <iframe id="phone" title="Phone" allow="autoplay"></iframe>
    <script>
      document.getElementById('tv').src = `//tv.${location.host}/?login=display`;
      document.getElementById('phone').src = `//phone.${location.host}/?login=admin`;
    </script>
  </body>
</html>
