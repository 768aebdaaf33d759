<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Read it on Talewick" />
    <meta property="og:description" content="Original fiction, a chapter at a time." />
    <title>Read it on Talewick</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: linear-gradient(#2a1a2e, #121212 60%);
        color: #bdb5c0;
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 20px;
      }
      h1 {
        margin: 0;
        color: #f5f1f6;
        font:
          600 2.5rem/1.2 Georgia,
          serif;
      }
      a {
        display: block;
        margin-top: 12px;
        padding: 12px 20px;
        border: 1px solid #3a2f3d;
        border-radius: 14px;
        color: #f5f1f6;
        font-weight: 600;
        text-decoration: none;
      }
      a.primary {
        margin-top: 28px;
        border-color: #cf1d5d;
        background: #cf1d5d;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Talewick</h1>
      <p>This link opens in Talewick, the app for writing and reading original fiction.</p>
      <a class="primary" href="talewick://{{.Route}}">Open in the app</a>
      {{with .Links.AppStoreURL}}<a href="{{.}}">Get it on the App Store</a>{{end}}
      {{with .Links.PlayStoreURL}}<a href="{{.}}">Get it on Google Play</a>{{end}}
    </main>
  </body>
</html>
