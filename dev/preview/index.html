<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tautline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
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
