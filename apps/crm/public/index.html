<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#1d4ed8, #60a5fa);
        outline-offset: -2px;
        border-radius: 8px;
      }
    </style>
  </head>
  <body>
    <noscript>Lead CRM needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
