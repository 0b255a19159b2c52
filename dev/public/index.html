<!doctype html>
<html lang="en">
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
        overflow: hidden;
        color-scheme: light dark;
        /* As a phone sets type. Hinting would round the spaces between small words away. */
        text-rendering: geometricPrecision;
        background: color-mix(in srgb, CanvasText 9%, Canvas);
      }
      /* A phone's scroll bars take no room from the page. */
      * {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      #beside {
        display: none;
      }
      @media (min-width: 700px) {
        body {
          width: 390px;
          margin: 0 auto;
          box-shadow: 0 0 60px color-mix(in srgb, black 18%, transparent);
          /* A transform makes the column, not the window, the frame of sheets and dialogs. */
          transform: translateZ(0);
        }
        #beside {
          display: block;
          position: absolute;
          top: 40px;
          left: calc(100% + 24px);
          width: min(220px, 50vw - 230px);
          font:
            14px/20px InstrumentSans-Regular,
            sans-serif;
        }
        #inbox {
          display: inline-block;
          padding: 12px 20px;
          border-radius: 22px;
          background: CanvasText;
          color: Canvas;
          font-family: InstrumentSans-SemiBold, sans-serif;
          text-decoration: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="beside" aria-label="Development tools">
      <a id="inbox" target="_blank">Open inbox</a>
      <p>Every mail, text and push lands there. Nothing leaves this computer.</p>
    </aside>
  </body>
</html>
