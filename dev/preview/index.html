<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Badlo preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./workbench/workbench.css" />
  </head>
  <body>
    <iframe title="Badlo" src="./phone.html" allow="camera"></iframe>
    <aside id="workbench"></aside>
    <script type="module" src="./workbench/main.jsx"></script>
  </body>
</html>
