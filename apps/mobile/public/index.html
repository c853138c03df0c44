<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <title>Multisport</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f4f5f7, #000);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid light-dark(#5a7209, #cdf546);
        outline-offset: -2px;
      }
      /* A text field's frame shows its focus. */
      :is(input:not([type='date'], [type='time'], [type='range']), textarea):focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Multisport needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
