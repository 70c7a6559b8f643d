<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <!-- Inline, since scripts would wait a round trip for a linked sheet. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* Korean wraps between words, as it does on the phones. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* A dialog takes the focus as it opens, and is no control. */
      [role$='dialog'] {
        outline: none;
      }

      /* Text shows at once in the system's font. The subsets hold the syllables in everyday use. */
      @font-face {
        font-family: Pretendard;
        font-weight: 400;
        font-display: swap;
        src: url(/fonts/Pretendard-Regular.subset.woff2);
      }
      @font-face {
        font-family: Pretendard;
        font-weight: 600;
        font-display: swap;
        src: url(/fonts/Pretendard-SemiBold.subset.woff2);
      }
      @font-face {
        font-family: Pretendard;
        font-weight: 700;
        font-display: swap;
        src: url(/fonts/Pretendard-Bold.subset.woff2);
      }
      /* Fetched only when a text has a rarer syllable. */
      @font-face {
        font-family: PretendardFull;
        font-display: swap;
        src: url(/fonts/Pretendard-Regular.woff2);
        unicode-range: U+1100-11FF, U+3130-318F, U+AC00-D7A3;
      }
      @font-face {
        font-family: KaushanScript;
        font-display: swap;
        src: url(/fonts/KaushanScript-Regular.ttf);
      }
    </style>
  </head>
  <body>
    <noscript>Beongae needs JavaScript. 번개를 쓰려면 JavaScript를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
