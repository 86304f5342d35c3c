<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0F0D0C" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0f0d0c;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The app has its own pull to refresh, so the browser's must not reload the page. */
      html,
      body {
        overscroll-behavior: none;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #ffffff1a transparent;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #f5f2ec;
        outline-offset: -2px;
      }
      /* Every control's press. */
      [data-springs]:active {
        transform: scale(0.96);
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-springs] {
          transition: transform 140ms cubic-bezier(0.3, 1.4, 0.6, 1);
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
