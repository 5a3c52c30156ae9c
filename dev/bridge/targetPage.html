<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Target device</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/targetPage.css" />
    <script type="module" src="/dev/targetPage.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Target device</h1>
        <p>A simulated computer. Send a report from the app, and the bridge types it here.</p>
      </div>
      <span id="state" class="badge" role="status">Connecting</span>
    </header>

    <main>
      <section class="card editor" aria-labelledby="editor-title">
        <div class="bar">
          <h2 id="editor-title">Documentation system</h2>
          <button id="clear" type="button">Clear</button>
        </div>
        <pre id="text" lang="de" tabindex="0" data-placeholder="Nothing typed yet"></pre>
        <div class="bar caption"><span id="layout"></span><span id="character-count"></span></div>
      </section>

      <div class="controls">
        <section class="card" aria-labelledby="keyboard-title">
          <div class="bar">
            <h2 id="keyboard-title">Keyboard</h2>
            <span id="bridge-name" class="caption"></span>
          </div>
          <label class="row">
            <span>USB cable plugged in<small>Unplug it to interrupt a send</small></span>
            <input id="usb" type="checkbox" role="switch" checked />
          </label>
          <label class="row">
            <span>Caps Lock<small>The bridge turns it off to type</small></span>
            <input id="caps-lock" type="checkbox" role="switch" />
          </label>
        </section>

        <section class="card" aria-labelledby="firmware-title">
          <div class="bar">
            <h2 id="firmware-title">Sample firmware</h2>
            <span id="firmware-version" class="caption"></span>
          </div>
          <a class="row" href="/dev/firmware/bridge-1.3.0.fw" download
            ><span>Version 1.3.0<small>Install it from the app's Bridge tab</small></span></a
          >
          <a class="row" href="/dev/firmware/crashes-at-start.fw" download
            ><span>Crashes at start<small>The bridge rolls back</small></span></a
          >
          <a class="row" href="/dev/firmware/foreign-signature.fw" download
            ><span>Foreign signature<small>The bridge refuses it</small></span></a
          >
        </section>

        <details class="card">
          <summary class="row">Latest requests</summary>
          <pre id="requests" tabindex="0" data-placeholder="None yet"></pre>
        </details>
      </div>
    </main>
  </body>
</html>
