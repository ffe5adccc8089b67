<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Chores and allowance for families, with photo proof." />
    <meta name="theme-color" content="#f9f8fc" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#15141d" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <!-- Screens scroll by themselves, so the page fills the window and stands still. -->
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--color-page);
      }
      #root {
        display: flex;
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        clip-path: inset(50%);
      }
      /* Keeps a focused control clear of the floating tab bar. */
      main div {
        scroll-padding-bottom: 96px;
      }
      /* In a layer, so that utility classes override it. */
      @layer focus-ring {
        :focus-visible {
          outline: 2px solid var(--color-primary);
          outline-offset: 2px;
        }
        [tabindex='-1']:focus-visible {
          outline: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tidyjar needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
