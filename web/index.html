<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Neon Sign Workshop</title>
    <link rel="icon" href="./icon.svg?inline" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root">
      <div id="open-elsewhere" role="alert" hidden>
        <h1>Neon Sign Workshop is open in another tab</h1>
        <p>Two tabs would overwrite each other’s records. Close the other and this one opens.</p>
      </div>
    </main>
    <script type="module" src="./index.js"></script>
  </body>
</html>
