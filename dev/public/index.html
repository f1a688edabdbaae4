<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#dde0e7, #2a2d36);
      }
      body {
        overflow: hidden;
        word-break: keep-all;
        user-select: none;
        background: light-dark(#f7f8fa, #0f1115);
      }
      #root {
        display: flex;
      }
      input:focus {
        outline: none;
      }

      /* measureLayout ignores the scroll offset on a phone. react-native-web subtracts it for each
         offset parent, which misplaces a row dragged in a scrolled list. */
      [data-testid='sortable-list'] {
        position: static !important;
        transform: none !important;
      }

      /* The transform makes the frame the containing block of fixed-position modals. */
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
        }
        body {
          box-sizing: border-box;
          padding-top: 16px;
          width: 390px;
          height: min(844px, 96vh);
          border-radius: 28px;
          box-shadow: 0 12px 48px #0004;
          transform: translateZ(0);
        }
      }

      #share-sheet {
        position: fixed;
        z-index: 10000;
        inset: 8px 8px auto;
        padding: 16px;
        border-radius: 16px;
        background: #2a2d36;
        color: #fff;
        box-shadow: 0 8px 32px #0006;
        font:
          14px/22px Pretendard-Regular,
          sans-serif;
      }
      #share-sheet pre {
        max-height: 50vh;
        overflow: auto;
        margin: 8px 0 12px;
        font: inherit;
        white-space: pre-wrap;
        user-select: text;
      }
      #share-sheet small {
        opacity: 0.7;
      }
      #share-sheet button {
        width: 100%;
        height: 44px;
        border: 0;
        border-radius: 12px;
        background: #fff2;
        color: inherit;
        font: inherit;
      }
      input[type='time'] {
        height: 48px;
        border: 0;
        background: none;
        font:
          22px Pretendard-Bold,
          sans-serif;
        align-self: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
