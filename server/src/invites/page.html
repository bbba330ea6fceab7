<!doctype html>
<html lang="{language_tag}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Kaha</title>
    <style>{style}</style>
  </head>
  <body>
    <main>
      <header><span aria-hidden="true">₱</span>Kaha</header>
      <h1>{heading}</h1>
      <p>{explanation}</p>
      {button}
    </main>
  </body>
</html>
