<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Delete your Field Service account</title>
  </head>
  <body
    style="
      max-width: 40rem;
      margin: auto;
      padding: 1rem;
      font:
        1rem/1.5 system-ui,
        sans-serif;
    "
  >
    <main>
      <h1>Delete your Field Service account</h1>
      <p>You can do this in a browser, without the app.</p>
      <ol>
        <li><a href="/">Sign in</a>.</li>
        <li>Open Settings and choose “Delete my account”.</li>
        <li>Enter your password and choose “Delete for good”.</li>
      </ol>
      <p>
        Your e-mail, phone number, password and shared position are erased at once. The tasks, notes and visits that you
        recorded belong to your workspace and stay there under your name, with the place where each visit was logged.
      </p>
      <p>If you are the only admin of a workspace that has other members, make one of them an admin first.</p>
    </main>
  </body>
</html>
