<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#2e2e2e" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #2e2e2e;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        padding-top: 15px;
        display: grid;
        gap: 10px;
        justify-items: center;
        color: #fff3e5;
        font:
          14px system-ui,
          sans-serif;
      }
      #splash strong {
        font-size: 18px;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- Drawn before any script has arrived. The app takes its place. -->
      <div id="splash" role="status">
        <svg width="96" height="96" aria-hidden="true">
          <circle cx="48" cy="48" r="48" fill="#fff3e5" />
          <path d="M48 69c-5-7-13.5-20-13.5-28.5a13.5 13.5 0 0 1 27 0C61.5 49 53 62 48 69z" fill="#1c1c1c" />
          <circle cx="48" cy="42" r="5" fill="#fff3e5" />
        </svg>
        <strong>Field Service</strong>
        <span>Opening…</span>
        <noscript>Turn on JavaScript to use this app.</noscript>
      </div>
    </div>
  </body>
</html>
