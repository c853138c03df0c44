<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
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
      /* The elements of src/platform/elements.web.tsx. `:where` lets any style win over them. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
      }
      :where(.box, .words) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.words) {
        font-weight: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
        unicode-bidi: plaintext;
      }
      :where(.one-line) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: pre;
      }
      .selectable {
        user-select: text;
      }
      .tappable {
        touch-action: manipulation;
      }
      @media (hover: hover) {
        .tappable:hover {
          cursor: pointer;
          /* Fading would take the text's contrast below 4.5. */
          filter: brightness(0.92);
        }
      }
      :where(.tappable:active) {
        opacity: 0.6;
      }
      .tappable:disabled {
        cursor: default;
        opacity: 0.4;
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
