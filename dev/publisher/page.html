<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>The Harbour Courier</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        color: #1c1b19;
        font:
          1.125rem/1.6 Georgia,
          serif;
      }
      header {
        padding: 1.25rem 1rem;
        border-bottom: 3px double #1c1b19;
        font-size: clamp(1.375rem, 5vw, 2rem);
        font-weight: 700;
        text-align: center;
      }
      main {
        max-width: 44rem;
        margin: 2rem auto;
      }
      h1,
      p {
        margin: 0 1rem 0.75rem;
      }
      h1 {
        font-size: clamp(1.625rem, 5vw, 2.5rem);
        line-height: 1.15;
      }
      footer {
        padding: 2rem 1rem;
        background: #f3f1ec;
        font-size: 0.875rem;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <header>The Harbour Courier</header>
    <main>
      <h1>Beacon Hill will decide the Classic</h1>
      <p>
        Eighteen seconds separate the two favourites. Our reporters are on the
        road, on the summit and at the finish.
      </p>
      <!-- snippet -->
    </main>
    <footer>A sample publisher's page, served from its own origin.</footer>
  </body>
</html>
