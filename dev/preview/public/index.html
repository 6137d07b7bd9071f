<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        --status-bar-height: 47px;
        --home-bar-height: 34px;
        height: 100%;
        background: #7a7873;
      }
      @media (max-height: 700px) {
        :root {
          --status-bar-height: 20px;
          --home-bar-height: 0px;
        }
      }
      body {
        position: relative;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A desktop browser has no insets. The safe-area library reads them from the padding of this probe. */
      body > div[style*='safe-area-inset-top'] {
        padding-top: var(--status-bar-height) !important;
        padding-bottom: var(--home-bar-height) !important;
      }
      #preview-notice:not(:empty) {
        position: absolute;
        inset: 0 0 auto;
        padding: 4px 12px;
        background: #ffe066;
        color: #22252b;
        font: 13px/18px sans-serif;
        text-align: center;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="preview-notice" aria-label="Preview" aria-live="polite"></aside>
  </body>
</html>
