<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tautline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <!-- The phone frame, in a window that is wider than a tablet and has no touch screen. -->
    <style
      id="frame-style"
      media="(min-width: 1200px) and (min-aspect-ratio: 7/5) and (not (pointer: coarse))"
    >
      .device {
        width: 390px;
        height: min(844px, 100% - 44px);
        flex: none;
        border: 10px solid #050505;
        border-radius: 52px;
        box-shadow: 0 0 0 2px #444;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div class="building">
        <h1>Tautline</h1>
        <p id="build-status">
          Building the preview. The first build takes about a minute.
        </p>
      </div>
    </div>
    <script
      async
      src="/dev/preview/main.bundle?platform=web&dev=true"
      onerror="
        document.getElementById('build-status').textContent =
          'The build failed. The terminal shows the error.'
      "
    ></script>
  </body>
</html>
