<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inrush preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls.css" />
  </head>
  <body>
    <iframe id="phone" title="Inrush" src="./phone.html"></iframe>
    <form id="controls" autocomplete="off">
      <h1>Simulated phone</h1>
      <label><input type="checkbox" name="airplaneMode" /> Airplane mode</label>
      <label><input type="checkbox" name="camera" /> Camera allowed</label>
      <label><input type="checkbox" name="location" /> Location allowed</label>
      <label
        ><input type="checkbox" name="notifications" /> Notifications
        allowed</label
      >
      <button type="button" name="refresh">Pull to refresh</button>
      <label>Barcode <input name="barcode" value="CT-8841-01" /></label>
      <button>Hold the barcode up to the scanner</button>
      <output name="openedApp"></output>
      <h2>Notifications</h2>
      <div id="notification-list"></div>
    </form>
    <script type="module" src="./controls.js"></script>
  </body>
</html>
